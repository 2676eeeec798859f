import { router } from "expo-router";
import { fireEvent, screen } from "expo-router/testing-library";

import { SECOND } from "@/utils/time";

import { perform, wait } from "@test/phone/app";
import { tapNotification } from "@test/phone/notifications";
import { isShown, launchApp, press, tap, tapWidget, textOf } from "@test/phone/screens";
import { givenUser } from "@test/phone/user";

const mounted = (testID) =>
    screen.queryAllByTestId(testID, { includeHiddenElements: true });
const stack = () =>
    screen.getRouterState().routes[0].state.routes.map(({ name }) => name);
const back = () => perform(() => router.back());
const openDay = async () => {
    await tap("tab-forecast");
    await press(screen.getAllByTestId("day-row")[2]);
};

beforeEach(async () => {
    givenUser();
    await launchApp();
});

test("Forecast, a day and then Today leave nothing under Today", async () => {
    await openDay();
    expect(stack()).toEqual(["(tabs)", "day/[date]"]);
    expect(mounted("tab-today")).toHaveLength(1);
    expect(isShown("attribution")).toBe(true);

    await tap("tab-today");
    expect(screen).toHavePathname("/today");
    expect(stack()).toEqual(["(tabs)"]);
    expect(router.canGoBack()).toBe(false);
});

test.each([
    ["widget", tapWidget],
    ["notification", tapNotification]
])("%s taps between other taps leave each screen mounted once", async (_, tapOutside) => {
    await tap("tab-tomorrow");
    const openPremium = () => tap("tab-settings").then(() => tap("notify-time"));
    for (const wander of [openDay, () => tap("place-name"), openPremium]) {
        await wander();
        await perform(tapOutside);
        expect(screen).toHavePathname("/today");
        expect(stack()).toEqual(["(tabs)"]);
    }
    expect(mounted("outfit")).toHaveLength(2);
    for (const testID of ["week-summary", "unit-C", "tab-today", "attribution"])
        expect(mounted(testID)).toHaveLength(1);
    expect(router.canGoBack()).toBe(false);
});

test("Back retraces the stacked screens, and ends at the day that the app opened on", async () => {
    await tap("tab-settings");
    await openDay();
    await tap("place-name");
    expect(screen.getByTestId("tab-forecast")).toBeSelected();
    for (const path of ["/day/2026-11-12", "/forecast", "/today"]) {
        await back();
        expect(screen).toHavePathname(path);
    }
    expect(router.canGoBack()).toBe(false);
});

test("a launch mounts one tab, and the others follow out of sight", async () => {
    const landmarks = /^(outfit|week-summary|unit-C)$/;
    expect(mounted(landmarks)).toHaveLength(1);
    await wait(5 * SECOND);
    expect(mounted(landmarks)).toHaveLength(4);
    expect(screen.getAllByTestId(landmarks)).toHaveLength(1);
});

test("two quick taps stack one screen", async () => {
    await tap("tab-forecast");
    const rows = screen.getAllByTestId("day-row").slice(1, 3);
    await perform(() => rows.forEach((row) => fireEvent.press(row)));
    expect(stack()).toEqual(["(tabs)", "day/[date]"]);
});

test.each([
    ["/locations", "/today"],
    ["/premium", "/settings"],
    ["/day/2026-11-12", "/forecast"]
])("opened by its address, %s has %s under it", async (route, tab) => {
    await launchApp(route);
    await back();
    expect(screen).toHavePathname(tab);
    expect(router.canGoBack()).toBe(false);
});

test("a tab keeps its chosen period, until a widget asks for the day afresh", async () => {
    await tap("period-evening");
    await tap("tab-settings");
    await tap("tab-today");
    expect(screen.getByTestId("period-evening")).toBeSelected();

    await tap("tab-settings");
    await perform(tapWidget);
    expect(screen.getByTestId(/^period-(day|now)$/)).toBeSelected();
});

test("a setting redraws a kept tab only once that is in front again", async () => {
    const [temperature] = mounted("temperature");
    await tap("tab-settings");
    await tap("unit-F");
    expect(isShown("temperature")).toBe(false);
    expect(temperature).toHaveTextContent("15°");

    await tap("tab-today");
    expect(textOf("temperature")).toBe("59°");
});

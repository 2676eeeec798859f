import { screen, within } from "expo-router/testing-library";

import * as tips from "@/advice/tips";

import { takeLog } from "@test/failOnConsole";
import { setClock, wait } from "@test/phone/app";
import { beginLaunch, isShown, itemsShown, launchApp } from "@test/phone/screens";
import { givenCache, givenUser, seoul } from "@test/phone/user";
import { inSeoul } from "@test/weather";

const HIDDEN_TOO = { includeHiddenElements: true };
const JACKET = ["jacket", "longSleeve", "jeans"];

const firstLook = () => screen.queryByTestId("first-look", HIDDEN_TOO);

beforeEach(() => {
    givenUser();
    givenCache(seoul);
});

test.each([
    ["09:00", "/", "Today"],
    ["19:00", "/", "Tomorrow"],
    ["19:00", "/today", "Today"]
])("at %s, %s shows %s before the router has started", async (clock, route, day) => {
    setClock(inSeoul(clock));
    await beginLaunch(route);
    const part = (testID) => within(firstLook()).getByTestId(testID, HIDDEN_TOO);
    expect(part("day-name")).toHaveTextContent(day, { exact: false });
    expect(itemsShown(part("outfit"))).toEqual(JACKET);

    await wait();
    expect(firstLook()).toBeNull();
    expect(screen).toHavePathname(`/${day.toLowerCase()}`);
    expect(itemsShown()).toEqual(JACKET);
});

test.each([
    ["on another screen", "/forecast", {}],
    ["before onboarding is done", "/", { onboarded: false }],
    ["with no cached weather", "/", { activeLocationId: "current" }]
])("a launch %s has no first look", async (_, route, settings) => {
    givenUser(settings);
    await beginLaunch(route);
    expect(firstLook()).toBeNull();
});

test.each([
    ["the first look", 0],
    ["the screen that takes over", 1]
])("a fault in %s ends on the crash screen", async (_, soundCalls) => {
    const { tipOf } = tips;
    const broken = jest.spyOn(tips, "tipOf").mockImplementation((outfit) => {
        if (broken.mock.calls.length > soundCalls) throw new Error("No tip");
        return tipOf(outfit);
    });
    await launchApp();
    broken.mockRestore();
    expect(takeLog()).toContain("No tip");
    expect([firstLook(), isShown("retry")]).toEqual([null, true]);
});

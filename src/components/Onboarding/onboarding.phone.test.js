import { fireEvent, screen } from "expo-router/testing-library";

import { SECOND } from "@/utils/time";

import { perform, setClock, wait } from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import {
    addCity,
    isShown,
    itemsShown,
    launchApp,
    tap,
    tapButton,
    textOf
} from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { seoul, spotOf } from "@test/phone/user";

const reachPlaceStep = async () => {
    await launchApp();
    await tap("next");
};

test("with both permissions granted, it leads to Today even in the evening", async () => {
    setClock("2026-11-10T21:00+09:00");
    await reachPlaceStep();
    expect(phone.dialogs).toEqual([]);
    for (const id of ["use-location", "notify", "next"]) await tap(id);

    expect(screen).toHavePathname("/today");
    expect([textOf("place-name"), textOf("temperature")]).toEqual([
        expect.stringContaining("Current location"),
        "15°"
    ]);
    expect(phone.dialogs).toEqual(["location", "notifications"]);
    expect(phone.positionReads).toHaveLength(1);
    expect(phone.requests).toEqual([spotOf(seoul)]);
    expect(pendingNotices()[0].at).toEqual(new Date("2026-11-11T07:00+09:00"));

    await launchApp("/forecast");
    expect(screen).toHavePathname("/forecast");
});

test("with location denied and no city, Today leads to Locations and back", async () => {
    phone.dialogAnswer = "denied";
    await reachPlaceStep();
    for (const id of ["use-location", "next", "next"]) await tap(id);
    await tapButton("Add a city");
    expect(screen).toHavePathname("/locations");
    expect(isShown("current-location")).toBe(false);

    await addCity("Tokyo");
    expect(screen).toHavePathname("/today");
    expect([textOf("place-name"), textOf("temperature")]).toEqual(["Tokyo", "15°"]);
});

test("with no position to be had, it says so after ten seconds and offers the search", async () => {
    phone.position = null;
    await reachPlaceStep();
    await tap("use-location");
    await wait(8 * SECOND);
    expect(textOf("use-location")).toContain("Finding your position…");
    await wait(2 * SECOND);
    expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();

    await addCity("Tokyo");
    await tap("next");
    expect(textOf("place-name")).toBe("Tokyo");
});

test("the first screen says what the app is for", async () => {
    await launchApp();
    expect(screen.getByRole("heading", { name: /^Know what to wear/ })).toBeOnTheScreen();
});

test("going back to the second step shows the chosen city", async () => {
    await reachPlaceStep();
    expect(isShown("chosen-place")).toBe(false);
    await addCity("Tokyo");
    await tapButton("Back");
    expect(textOf("chosen-place")).toContain("Tokyo");
    expect(textOf("next")).toBe("Next");
});

test("the third step's outfit follows the slider", async () => {
    await reachPlaceStep();
    await tap("next");
    const preview = () => itemsShown(screen.getByTestId("preview"));
    const increment = { nativeEvent: { actionName: "increment" } };
    const slideUp = () =>
        perform(() =>
            fireEvent(screen.getByTestId("sensitivity"), "accessibilityAction", increment)
        );
    expect(preview()).toEqual(["jacket", "longSleeve", "jeans"]);
    await slideUp();
    await slideUp();
    expect(preview()).toEqual(["coat", "knit", "jeans"]);
});

test("a link leads to onboarding until that is done", async () => {
    await launchApp("/day/2026-11-11");
    expect(screen).toHavePathname("/onboarding");
});

test("the phone's language is preselected, and its region gives the unit", async () => {
    phone.locale = { languageCode: "es", temperatureUnit: "fahrenheit" };
    await launchApp();
    expect(screen.getByTestId("language-es")).toBeChecked();
    for (const id of ["next", "use-location", "next"]) await tap(id);
    expect(textOf("temperature")).toBe("59°");
    expect(stored("settings")).toMatchObject({ language: "es", unit: "F" });
});

describe("with location allowed before onboarding", () => {
    beforeEach(async () => {
        phone.permissions.location = "granted";
        await reachPlaceStep();
    });

    test("someone who picks a city has no position read or sent", async () => {
        await addCity("Tokyo");
        await tap("next");
        expect(phone.positionReads).toEqual([]);
        expect(phone.requests).toHaveLength(1);
    });

    test("someone who just goes on gets the current location", async () => {
        for (const id of ["next", "next"]) await tap(id);
        expect(textOf("temperature")).toBe("15°");
        expect(phone.requests).toEqual([spotOf(seoul)]);
    });
});

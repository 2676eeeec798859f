import { fireEvent, screen } from "expo-router/testing-library";

import { perform, setClock } from "@test/phone/app";
import { phone } from "@test/phone/phone";
import {
    addCity,
    isShown,
    itemsShown,
    launchApp,
    tap,
    textOf
} from "@test/phone/screens";
import { givenUser } from "@test/phone/user";

test("1. Cold sensitivity", async () => {
    phone.weather = () => ({ feelsLikeC: 14 });
    await launchApp();
    for (const id of ["next", "use-location", "next"]) await tap(id);
    expect(itemsShown()).toEqual(["jacket", "longSleeve", "jeans"]);

    await tap("tab-settings");
    for (const actionName of ["increment", "increment"]) {
        await perform(() =>
            fireEvent(screen.getByTestId("sensitivity"), "accessibilityAction", {
                nativeEvent: { actionName }
            })
        );
    }
    await tap("tab-today");
    expect(itemsShown()).toEqual(["coat", "knit", "jeans"]);
    expect(screen.getByText("Dressed for 10°: you feel the cold")).toBeOnTheScreen();
});

test("2. Location permission denied", async () => {
    phone.dialogAnswer = "denied";
    await launchApp();
    await tap("next");
    await tap("use-location");
    expect(screen.getByText(/Location is not allowed/)).toBeOnTheScreen();

    await addCity("Seoul");
    await tap("next");
    expect(screen).toHavePathname("/today");
    expect([textOf("place-name"), textOf("temperature")]).toEqual(["Seoul", "15°"]);
});

test("3. Umbrella accessory", async () => {
    phone.weather = (_, day) => (day === 1 ? { precipProb: 70, code: 61 } : {});
    givenUser();
    await launchApp();
    expect(itemsShown()).not.toContain("umbrella");
    await tap("tab-tomorrow");
    expect(itemsShown()).toContain("umbrella");
});

test("4. High UV", async () => {
    phone.weather = (hour) => ({ uv: hour === 9 ? 7 : 0 });
    givenUser();
    await launchApp();
    expect(textOf("uv-badge")).toBe("UV 7 High");
    expect(itemsShown()).toEqual(expect.arrayContaining(["parasol", "sunscreen"]));
});

test("5. Pollen alert toggle", async () => {
    setClock("2026-04-10T09:00+09:00");
    givenUser({ alertsPollen: true });
    await launchApp();
    expect(isShown("season-pollen")).toBe(true);
    expect(itemsShown()).toContain("mask");

    for (const id of ["tab-settings", "alerts-pollen", "tab-today"]) await tap(id);
    expect(isShown("season-pollen")).toBe(false);
    expect(itemsShown()).not.toContain("mask");
});

test("6. July alerts", async () => {
    setClock("2026-07-15T09:00+09:00");
    givenUser({ alertsPollen: true, alertsRain: true, alertsTyphoon: true });
    await launchApp();
    const banners = ["season-pollen", "season-rain", "season-typhoon"].filter(isShown);
    expect(banners).toEqual(["season-rain", "season-typhoon"]);
});

test("7. Offline", async () => {
    givenUser();
    await launchApp();

    phone.isConnected = false;
    setClock("2026-11-10T11:00+09:00");
    await launchApp();
    expect(itemsShown()).toEqual(["jacket", "longSleeve", "jeans"]);
    expect(textOf("updated")).toBe("Updated 09:00");
    expect(phone.requests).toHaveLength(1);
});

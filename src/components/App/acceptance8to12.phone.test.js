import { screen } from "expo-router/testing-library";

import { pendingNotices } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import {
    allTexts,
    itemsShown,
    launchApp,
    tap,
    tapButton,
    textOf,
    textsOf
} from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import {
    busan,
    givenCache,
    givenPremium,
    givenUser,
    seoul,
    spotOf,
    warmInBusan
} from "@test/phone/user";

const wetAndCold = () => ({ tempC: 12, feelsLikeC: 9, precipProb: 70, code: 61 });

test("8. Free-tier notification time", async () => {
    givenUser();
    await launchApp("/settings");
    await tap("notify-time");
    expect(screen).toHavePathname("/premium");
    await tapButton("Back");
    expect(textOf("notify-time")).toContain("07:00");
    expect(stored("settings").notifyTime).toBe("07:00");
});

test("9. Custom notification time", async () => {
    phone.weather = (_, day) => (day === 1 ? wetAndCold() : {});
    givenUser({ notifyEnabled: true });
    givenPremium();
    await launchApp("/settings");
    for (const id of ["notify-time", "notify-hour-06", "notify-minute-30"]) await tap(id);

    const body = [
        "12° / feels 9° · Coat, knit, jeans · Bring an umbrella",
        "Rain until midnight: take an umbrella."
    ].join("\n");
    const date = new Date("2026-11-11T06:30+09:00");
    const { trigger } = phone.scheduled.get("2026-11-11");
    expect(trigger).toEqual({ type: "date", date, channelId: "morning" });
    expect(pendingNotices()[0]).toEqual({ at: date, body });
    expect(textOf("next-notice")).toContain("06:30");
    expect(textOf("next-notice")).toContain(body);
});

test("10. Delete active location", async () => {
    phone.permissions.location = "denied";
    phone.weather = warmInBusan;
    givenUser({ places: [seoul, busan] });
    givenCache(seoul);
    await launchApp();
    await tapButton(/^Seoul/);
    for (const name of ["Delete Seoul", "Delete", "Back"]) await tapButton(name);

    expect([textOf("place-name"), textOf("temperature")]).toEqual(["Busan", "25°"]);
    expect(phone.requests).toEqual([spotOf(busan)]);
});

test("11. 5-day forecast", async () => {
    phone.weather = (hour, day) => ({ feelsLikeC: 4 * day + (hour === 3 ? 1 : 6) });
    givenUser();
    await launchApp("/forecast");
    expect(textsOf("day-min")).toEqual(["1°", "5°", "9°", "13°", "17°"]);
    expect(textsOf("day-max")).toEqual(["6°", "10°", "14°", "18°", "22°"]);
    expect(screen.getAllByTestId("day-row").map((row) => itemsShown(row))).toEqual([
        ["heavyCoat", "knit", "warmTrousers"],
        ["coat", "knit", "jeans"],
        ["jacket", "longSleeve", "jeans"],
        ["cardigan", "longSleeve", "jeans"],
        ["longSleeve", "lightTrousers"]
    ]);
});

test("12. Language", async () => {
    phone.weather = wetAndCold;
    givenUser({ places: [{ ...seoul, name: "서울" }], notifyEnabled: true });
    await launchApp("/settings");
    await tap("language-ko");
    const [outfit, tip] = pendingNotices()[0].body.split("\n");
    expect(outfit).toBe("12° / 체감 9° · 코트, 니트, 청바지 · 우산을 챙기세요");
    expect(tip).toMatch(/^[가-힣 .]+$/);

    const names =
        /Open-Meteo(\.com)?|GeoNames|CC BY|Roboto|Feather|English|Español|Français|UV|IP|km/g;
    const routes = [
        "today",
        "tomorrow",
        "forecast",
        "day/2026-11-12",
        "locations",
        "settings",
        "premium",
        "onboarding"
    ];
    for (const route of routes) {
        await launchApp(`/${route}`);
        const spoken = screen
            .queryAllByLabelText(/./)
            .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
        const texts = [...allTexts(), ...spoken];
        expect(texts.join()).toMatch(/[가-힣]/);
        expect(texts.filter((text) => /[a-z]{2}/i.test(text.replace(names, "")))).toEqual(
            []
        );
    }
});

import { loadLanguage } from "@/i18n/translator";

import { premiumUntil, sceneOf, snapshotOf } from "@test/weather";

import buildTimeline from "./timeline";

const seoul = (time) => `2026-04-${time}+09:00`;
const instant = (time) => Date.parse(seoul(time));
const OPEN_APP = "Open the app for today's outfit";
const PREMIUM_LINE = "Morning, afternoon and evening come with Premium";

const fetched = (weather) => snapshotOf(seoul("10T09:20"), weather);
const timelineOf = (snapshot, options, now = "10T09:20") =>
    buildTimeline(sceneOf(snapshot, options), instant(now));
const shownAt = (entries, time) => entries.findLast(({ at }) => at <= instant(time));

test("has an entry for each of 48 hours, in order, then asks to open the app", () => {
    const entries = timelineOf(fetched());
    const instants = entries.map(({ at }) => at);
    const hours = Array.from({ length: 49 }, (_, n) => instant("10T09:00") + n * 3600000);

    expect(instants).toEqual(expect.arrayContaining(hours));
    expect(instants).toEqual([...new Set(instants)].sort((a, b) => a - b));
    expect(entries.filter(({ message }) => message)).toMatchObject([
        { at: instant("12T09:00"), message: OPEN_APP, temperature: "" }
    ]);
});

test("turns on the place's own hours in a zone half an hour off UTC", () => {
    const delhi = { lat: 28.61, lon: 77.21, timezone: "Asia/Kolkata" };
    const now = "2026-04-10T09:20+05:30";
    const [first, second] = buildTimeline(
        sceneOf(snapshotOf(now, undefined, delhi)),
        Date.parse(now)
    );
    expect(first.at).toBe(Date.parse("2026-04-10T09:00+05:30"));
    expect(second.at).toBe(Date.parse("2026-04-10T10:00+05:30"));
});

test("starts with the entry that holds now", () => {
    const [first, second] = timelineOf(fetched(), {}, "10T15:40");
    expect(first.mark).toBe("Out of date");
    expect(second.at).toBe(instant("10T16:00"));
});

test("the main item is the outer layer, or the top where there is none", () => {
    const entries = timelineOf(fetched((hour) => ({ feelsLikeC: hour < 12 ? 10 : 24 })));
    expect(shownAt(entries, "10T11:00")).toMatchObject({
        item: "Coat",
        line: "🧥 10° Coat"
    });
    expect(shownAt(entries, "10T12:00").emoji).toBe("👕");
});

test("shows the air temperature in the user's unit, and dresses for the feels-like", () => {
    const snapshot = fetched(() => ({ tempC: 20, feelsLikeC: 14 }));
    const [entry] = timelineOf(snapshot, { unit: "F", coldSensitivity: 2 });
    expect(entry).toMatchObject({ temperature: "68°", item: "Coat" });
});

test("lists an umbrella from midnight until the day's rain is over", () => {
    const rain = { precipProb: 80, code: 61 };
    const entries = timelineOf(
        fetched((hour, day) => (day === 1 && hour === 15 ? rain : {}))
    );
    const hasUmbrella = (time) =>
        shownAt(entries, time).outfit.some(({ item }) => item === "Umbrella");
    expect(["10T23:00", "11T07:00", "11T15:00", "11T16:00"].map(hasUmbrella)).toEqual([
        false,
        true,
        true,
        false
    ]);
});

test("leaves out what only a season adds", () => {
    const [entry] = timelineOf(fetched(), { alertsPollen: true });
    expect(entry.outfit.map(({ emoji }) => emoji)).toEqual(["🧥", "👔", "👖"]);
});

test("the reading gives way to the forecast when its hour ends", () => {
    const snapshot = fetched();
    const entries = timelineOf({
        ...snapshot,
        current: { ...snapshot.current, tempC: 17 }
    });
    expect(shownAt(entries, "10T09:59").temperature).toBe("17°");
    expect(shownAt(entries, "10T10:00").temperature).toBe("15°");
});

test("marks entries once the snapshot is more than six hours old", () => {
    const entries = timelineOf(fetched());
    expect(shownAt(entries, "10T15:20").mark).toBe("");
    expect(shownAt(entries, "10T15:21")).toMatchObject({
        mark: "Out of date",
        line: "🧥 15° Out of date",
        label: expect.stringContaining("Out of date")
    });
});

test("names the source: the provider in small print, a sample as a mark", () => {
    expect(timelineOf(fetched())[0].attribution).toBe("Weather data by Open-Meteo.com");
    const entries = timelineOf({ ...fetched(), source: "sample" });
    expect(entries[0]).toMatchObject({ mark: "Sample weather", attribution: "" });
    expect(shownAt(entries, "11T09:00").mark).toBe("Sample weather, Out of date");
});

test("has the periods and UV until the minute that Premium lapses", () => {
    const snapshot = fetched((hour) => ({ feelsLikeC: hour < 12 ? 10 : 18, uv: 7 }));
    const entries = timelineOf(snapshot, {
        entitlement: premiumUntil(seoul("10T13:30"))
    });
    expect(shownAt(entries, "10T13:29")).toMatchObject({
        periods: [
            { name: "Morning", temperature: "feels 10°", emoji: "🧥" },
            { name: "Afternoon", temperature: "feels 18°", emoji: "🧶" },
            { name: "Evening", temperature: "feels 18°", emoji: "🧶" }
        ],
        uv: "UV 7 High",
        premiumLine: ""
    });
    expect(shownAt(entries, "10T13:30")).toMatchObject({
        periods: [],
        uv: "",
        premiumLine: PREMIUM_LINE
    });
});

test("ends with the forecast when that is under 48 hours", () => {
    const entries = timelineOf(fetched((_, day) => (day > 0 ? null : {})));
    expect(entries.at(-1)).toMatchObject({ at: instant("11T00:00"), message: OPEN_APP });
});

test.each(["10T09:20", "10T12:10"])(
    "goes on after a missing hour, built at %s",
    (now) => {
        const entries = timelineOf(
            fetched((hour) => (hour === 12 ? null : {})),
            {},
            now
        );
        expect(shownAt(entries, "10T12:30").message).toBe(OPEN_APP);
        expect(shownAt(entries, "10T13:00").item).toBe("Jacket");
    }
);

test.each([
    ["no snapshot", null],
    ["a snapshot that has run out", fetched()]
])("with %s, only asks to open the app", (_, snapshot) => {
    expect(timelineOf(snapshot, {}, "25T09:20")).toMatchObject([
        { at: instant("25T09:00"), message: OPEN_APP, line: "Open app" }
    ]);
});

test("holds no null, which iOS cannot store, even where readings are missing", () => {
    const snapshot = fetched(() => ({ uv: null, precipProb: null, code: null }));
    const entries = timelineOf(snapshot, {
        entitlement: premiumUntil(seoul("11T00:00"))
    });
    const json = JSON.stringify(entries, (_, value) => value ?? null);
    expect(json).not.toMatch(/null|undefined|NaN/);
});

test("is worded in the user's language", async () => {
    await loadLanguage("ko");
    const entries = timelineOf(fetched(), { language: "ko" });
    const { item, mark, premiumLine, label } = entries.at(-2);
    const { message, line } = entries.at(-1);
    for (const text of [item, mark, premiumLine, label, message, line]) {
        expect(text).toMatch(/[가-힣]/);
    }
});

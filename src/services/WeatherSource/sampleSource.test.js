import WeatherSource from ".";
import { SAMPLE_WEEKS } from "../sampleChoices";

jest.mock("@/env", () => ({}));

const HOUR = 3_600_000;

const fetchAt = (now, timezone, sample) => {
    jest.useFakeTimers({ now: Date.parse(now) });
    const choices = { week: "spring", outcome: "success", phoneZone: "Europe/Madrid" };
    return WeatherSource.fetch(10, 20, timezone, { ...choices, ...sample });
};
const fetchSample = (sample) => fetchAt("2026-06-11T20:00Z", "Asia/Seoul", sample);

describe.each(SAMPLE_WEEKS)("the %s week", (week) => {
    test.each([
        ["Pacific/Auckland", "2026-06-11T20:10Z", "2026-06-12T08:00+12:00", 216],
        ["Pacific/Honolulu", "2026-01-01T09:59Z", "2025-12-31T23:00-10:00", 216],
        ["Asia/Kolkata", "2026-06-11T18:40Z", "2026-06-12T00:00+05:30", 216],
        ["Europe/Paris", "2026-10-25T01:30Z", "2026-10-25T02:00+01:00", 217],
        ["Europe/Paris", "2026-03-27T12:00Z", "2026-03-27T13:00+01:00", 215],
        ["America/Santiago", "2026-09-06T04:00Z", "2026-09-06T01:00-03:00", 215]
    ])("moves to today in %s at %s", async (zone, now, present, length) => {
        const { current, hourly, daily, attribution } = await fetchAt(now, zone, {
            week
        });
        expect([current.time, daily[0].date]).toEqual([present, present.slice(0, 10)]);
        expect(attribution).toBe("Sample weather");

        const start = Date.parse(hourly[0].time);
        expect(hourly.map(({ time }) => (Date.parse(time) - start) / HOUR)).toEqual([
            ...Array(length).keys()
        ]);
        const figures = hourly.flatMap(({ time, precipType, isDay, ...rest }) =>
            Object.values(rest)
        );
        expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
    });
});

test.each([
    ["spring", ({ feelsMinC, feelsMaxC }) => feelsMaxC - feelsMinC >= 8],
    ["heat", ({ feelsMaxC, uvMax }) => feelsMaxC >= 35 && uvMax >= 6],
    ["rain", ({ precipType }) => precipType === "rain"],
    ["snow", ({ precipType }) => precipType === "snow"]
])("the %s week lives up to its name today or tomorrow", async (week, shows) => {
    const { daily } = await fetchSample({ week });
    expect(daily.slice(0, 2).some(shows)).toBe(true);
});

test("the current location takes the phone's zone", async () => {
    expect(await fetchAt("2026-06-11T20:00Z", null)).toMatchObject({
        source: "sample",
        timezone: "Europe/Madrid",
        current: { time: "2026-06-11T22:00+02:00" }
    });
});

test("slow answers after ten seconds", async () => {
    const snapshot = fetchSample({ outcome: "slow" });
    await jest.advanceTimersByTimeAsync(9_999);
    expect(await Promise.race([snapshot, "waiting"])).toBe("waiting");
    await jest.advanceTimersByTimeAsync(1);
    expect((await snapshot).fetchedAt).toBe("2026-06-11T20:00:10.000Z");
});

test.each([
    ["unreachable", { kind: "unreachable" }],
    ["refusing", { status: 429 }]
])("%s rejects with %j", async (outcome, error) => {
    await expect(fetchSample({ outcome })).rejects.toMatchObject(error);
});

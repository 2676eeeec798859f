import { SEOUL, placeIn } from "@test/weather";

import { ASKED_AT, replyOf, replyWithColumns } from "./fixtures";
import readReply from "./readReply";

// Indexes of today's rows: the reply starts at midnight yesterday.
const [NINE, TEN] = [33, 34];

const read = (reply) => readReply(reply, SEOUL, ASKED_AT);
const hourWith = (values) =>
    read(replyOf({ [NINE]: values, [TEN]: values })).hourly[NINE];

test("chance, code and UV move to the hour that they describe; the rest stay", () => {
    const { hourly } = read(
        replyOf({
            [TEN]: {
                temperature_2m: 12,
                apparent_temperature: 9,
                wind_speed_10m: 18,
                is_day: 0,
                uv_index: 3,
                precipitation_probability: 70,
                weather_code: 61
            }
        })
    );
    const calm = { tempC: 15, feelsLikeC: 14, windKph: 5, isDay: true };
    const dry = { uv: 1, precipProb: 0, precipType: "none", code: 0 };
    expect(hourly.slice(NINE, TEN + 1)).toEqual([
        {
            time: "2026-11-09T09:00+09:00",
            ...calm,
            uv: 3,
            precipProb: 70,
            precipType: "rain",
            code: 61
        },
        {
            time: "2026-11-09T10:00+09:00",
            ...dry,
            tempC: 12,
            feelsLikeC: 9,
            windKph: 18,
            isDay: false
        }
    ]);
    expect(hourly.at(-1)).toMatchObject({ tempC: 15, uv: null, precipProb: null });
});

test("the five days are built from their own hours", () => {
    const { daily } = read(
        replyOf({
            48: { temperature_2m: 3, apparent_temperature: 1 },
            62: { temperature_2m: 20, apparent_temperature: 22, uv_index: 6 },
            71: { temperature_2m: 4 },
            72: { precipitation_probability: 70, weather_code: 71 }
        })
    );
    expect(daily.map(({ date }) => date.slice(8))).toEqual([
        "09",
        "10",
        "11",
        "12",
        "13"
    ]);
    expect(daily[1]).toEqual({
        date: "2026-11-10",
        minC: 3,
        maxC: 20,
        feelsMinC: 1,
        feelsMaxC: 22,
        uvMax: 6,
        precipProb: 70,
        precipType: "snow"
    });
});

describe.each([[null], ["12"], [1e6], [-999], [{}]])("a value of %j", (bad) => {
    test("is unknown, and a feels-like falls back to the air temperature", () => {
        const names = [
            "apparent_temperature",
            "uv_index",
            "precipitation_probability",
            "wind_speed_10m"
        ];
        expect(
            hourWith(Object.fromEntries(names.map((name) => [name, bad])))
        ).toMatchObject({
            feelsLikeC: 15,
            uv: null,
            precipProb: null,
            windKph: null
        });
    });

    test("as a temperature costs only its hour", () => {
        const { hourly } = read(replyOf({ [TEN]: { temperature_2m: bad, uv_index: 4 } }));
        expect(hourly.slice(NINE, TEN + 1)).toMatchObject([
            { time: "2026-11-09T09:00+09:00", uv: 4 },
            { time: "2026-11-09T11:00+09:00" }
        ]);
    });
});

test("a UV above 20 is unknown", () => {
    expect([20, 20.1].map((uv) => hourWith({ uv_index: uv }).uv)).toEqual([20, null]);
});

test.each([null, undefined])("whole variables can be %p", (missing) => {
    const reply = replyWithColumns({
        uv_index: missing,
        apparent_temperature: missing,
        is_day: missing
    });
    const { hourly, daily } = read(JSON.parse(JSON.stringify(reply)));
    expect(daily[0]).toMatchObject({ uvMax: null, feelsMaxC: 15 });
    expect([5, 6, 17, 18].map((hour) => hourly[hour].isDay)).toEqual([
        false,
        true,
        true,
        false
    ]);
});

test.each([
    ["in part", { time: ASKED_AT / 1000 - 300, temperature_2m: 11, uv_index: null }, 11],
    ["from hours ago", { time: ASKED_AT / 1000 - 7200, temperature_2m: 11 }, 15],
    ["missing", undefined, 15]
])(
    "a current reading that is %s is filled in from the present hour",
    (_, current, tempC) => {
        const snapshot = read({ ...replyOf({ [TEN]: { uv_index: 4 } }), current });
        expect(snapshot.current).toMatchObject({ tempC, uv: 4, windKph: 5 });
    }
);

test.each([
    ["Europe/Paris", "2026-10-23T00:00+02:00", "2026-10-25", 25],
    ["Europe/Paris", "2026-03-27T00:00+01:00", "2026-03-29", 23],
    ["Asia/Kolkata", "2026-06-10T00:00+05:30", "2026-06-12", 24]
])("in %s, a reply from %s gives %s its %d hours", (zone, start, date, length) => {
    const now = Date.parse(start) + 36 * 3_600_000;
    const { hourly, daily } = readReply(replyOf({}, { start }), placeIn(zone), now);
    const clocks = hourly
        .filter(({ time }) => time.startsWith(date))
        .map(({ time }) => time.slice(11, 16));
    expect([clocks.length, clocks[0], clocks.at(-1)]).toEqual([length, "00:00", "23:00"]);
    expect(daily[1].date).toBe(date);
});

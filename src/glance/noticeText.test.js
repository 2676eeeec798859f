import { loadLanguage } from "@/i18n/translator";

import {
    DAY_A,
    ICE,
    NIGHT_SHIFT,
    RAIN,
    SNOW,
    THUNDER,
    during,
    feels,
    inSeoul,
    placeIn,
    sceneOf,
    snapshotOf
} from "@test/weather";

import noticeText from "./noticeText";

const ALL_ON = { alertsPollen: true, alertsRain: true, alertsTyphoon: true };
const CHILLY = [0, 23, { tempC: 12, feelsLikeC: 9 }];
const CLOTHES = "12° / feels 9° · Coat, knit, jeans";

const noticeOn = (date, spans, settings) => {
    const snapshot = snapshotOf(inSeoul("00:30", date), during(...spans));
    return noticeText(
        sceneOf(snapshot, { ...ALL_ON, ...settings }),
        Date.parse(inSeoul("07:00", date))
    );
};
const linesOn = (date, spans, settings) =>
    noticeOn(date, [CHILLY, ...spans], settings).body.split("\n");
const linesWith = (...spans) => linesOn("2026-11-09", spans);

test("names the day, the place, the low and high, and the day's first outfit", () => {
    expect(noticeOn("2026-11-09", DAY_A)).toEqual({
        date: "2026-11-09",
        title: "Today · Seoul · 10° to 25°",
        body: "11° / feels 11° · Coat, long sleeves, jeans\nCoat until 12:00, then you can take it off."
    });
});

test.each([
    [{}, [CLOTHES]],
    [{ uv: 9 }, [CLOTHES, "Strong sun from 15:00 to 17:00: wear sunscreen and a hat."]],
    [
        RAIN,
        [
            `${CLOTHES} · Bring an umbrella`,
            "Dry until 15:00, then rain: take an umbrella."
        ]
    ],
    [
        SNOW,
        [
            `${CLOTHES} · Wear boots and gloves`,
            "Dry until 15:00, then snow: wear boots and gloves."
        ]
    ],
    [
        ICE,
        [
            `${CLOTHES} · Bring an umbrella · Wear boots and gloves`,
            "Dry until 15:00, then ice: wear boots that grip."
        ]
    ],
    [
        { precipProb: 95, windKph: 58 },
        [
            `${CLOTHES} · Wear a raincoat`,
            "Rain from 15:00 to 17:00, with very strong wind: wear a raincoat."
        ]
    ]
])("%j in the afternoon reads %j", (readings, lines) => {
    expect(linesWith([15, 16, readings])).toEqual(lines);
});

test("an umbrella always means rain still to come", () => {
    expect(linesWith([3, 6, RAIN])).toEqual([CLOTHES]);
    expect(linesOn("2026-07-15", [])).toEqual([CLOTHES]);
});

test("great cold brings its extras, and is named before a gale", () => {
    expect(linesWith([0, 23, { tempC: -27, feelsLikeC: -38, windKph: 43 }])).toEqual([
        "-27° / feels -38° · Padded coat, knit, warm trousers, scarf, gloves, warm hat, thermals, boots",
        "Dangerous cold into the night: leave no skin bare."
    ]);
});

test("a warm morning lists no outer layer, in the user's unit", () => {
    expect(
        linesOn("2026-11-09", [[0, 23, { tempC: 25, feelsLikeC: 30 }]], { unit: "F" })
    ).toEqual(["77° / feels 86° · Sleeveless top, shorts"]);
});

test.each([
    ["2026-03-01", [[15, 15, THUNDER]], /^Thunderstorms from 15:00/],
    ["2026-03-01", [feels(0, 23, 44), [14, 14, { windKph: 42 }]], /^Dangerous heat/],
    ["2026-03-01", [], /^Pollen season starts/],
    ["2026-06-01", [], /^Rainy season starts/],
    ["2026-07-01", [], /^Typhoon season starts/]
])("on %s, with %j, the second line is %p", (date, spans, line) => {
    expect(linesOn(date, spans).slice(1)).toEqual([expect.stringMatching(line)]);
});

test("during a night shift, it is about the shift ahead, from its leaving hour", () => {
    const weather = (hour, day) =>
        day === 0 && hour < 9
            ? { feelsLikeC: -3, ...RAIN }
            : { feelsLikeC: hour === 19 ? 14 : 13 };
    const scene = sceneOf(snapshotOf(inSeoul("00:30"), weather), NIGHT_SHIFT);
    expect(noticeText(scene, Date.parse(inSeoul("07:00"))).body).toBe(
        "14° / feels 14° · Jacket, long sleeves, jeans"
    );
});

test("at 07:00 in Toronto, Melbourne's notice is about its tomorrow", () => {
    const snapshot = snapshotOf(
        "2026-11-08T21:00-05:00",
        during(...DAY_A),
        placeIn("Australia/Melbourne")
    );
    const scene = { ...sceneOf(snapshot), placeName: "Melbourne" };
    expect(noticeText(scene, Date.parse("2026-11-09T07:00-05:00"))).toMatchObject({
        date: "2026-11-10",
        title: "Tomorrow · Melbourne · 10° to 25°",
        body: expect.stringMatching(/^11° \/ feels 11° · Coat, long sleeves, jeans/)
    });
});

test.each([
    ["07:00", [CLOTHES]],
    ["06:59", [CLOTHES, "Forecast from Monday"]]
])("weather from Monday at %s reads %j on Tuesday", (clock, lines) => {
    const scene = sceneOf(snapshotOf(inSeoul(clock), during(CHILLY)));
    expect(
        noticeText(scene, Date.parse(inSeoul("07:00", "2026-11-10"))).body.split("\n")
    ).toEqual(lines);
});

test("a Korean body has no English in it", async () => {
    await loadLanguage("ko");
    const lines = linesOn("2026-03-01", [[15, 15, RAIN]], { language: "ko" });
    expect(lines[0]).toMatch(/12°.*9°.*코트.*우산/);
    expect(lines.join()).not.toMatch(/[a-z]/i);
});

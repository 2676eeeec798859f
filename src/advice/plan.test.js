import { extremesText, stepFigure } from "@/i18n/planWords";

import { outfitAt, planAt, planLines, tomorrowWith } from "@test/advice";
import {
    DAY_A,
    ICE,
    NIGHT_SHIFT,
    RAIN,
    SNOW,
    THUNDER,
    accessoryIds,
    feels,
    wordingOf
} from "@test/weather";

import { firstOutfit } from "./outfits";
import { extremesOf, planOf } from "./plan";

const WIND = { windKph: 35 };
const showersAt = (...hours) => hours.map((hour) => [hour, hour, RAIN]);
const coded = (first, last, code) => [first, last, { ...RAIN, code }];
const over = (first, last, readings) => [first, last, readings];

test.each([
    [[over(15, 16, SNOW)], ["15:00 Snow until 17:00"]],
    [[over(5, 8, ICE)], ["Now Ice until 09:00"]],
    [[over(9, 9, { precipProb: 60, tempC: 1 })], ["09:00 Sleet until 10:00"]],
    [showersAt(10, 12), ["10:00 Rain until 13:00"]],
    [showersAt(10, 13), ["10:00 Rain until 11:00", "13:00 Rain until 14:00"]],
    [showersAt(22, 23), ["22:00 Rain until midnight"]],
    [showersAt(22, 23, 0), ["22:00 Rain into the night"]],
    [showersAt(6), []],
    [[over(7, 19, RAIN), over(7, 7, SNOW)], ["Now Snow, then rain, until 20:00"]],
    [
        [over(10, 14, SNOW), over(9, 9, RAIN), over(15, 15, ICE)],
        ["09:00 Rain, then ice, until 16:00"]
    ],
    [[coded(9, 11, 53)], ["09:00 Drizzle until 12:00"]],
    [[coded(9, 11, 53), coded(10, 10, 61)], ["09:00 Rain until 12:00"]],
    [[coded(9, 11, 53), coded(10, 10, 65)], ["09:00 Heavy rain until 12:00"]],
    [[over(15, 17, THUNDER)], ["15:00 Thunderstorms until 18:00"]],
    ...[95, 96, 99].map((code) => [
        [over(11, 17, RAIN), coded(13, 13, code)],
        ["11:00 Rain until 18:00, with thunder from 13:00"]
    ]),
    [[feels(0, 23, 30), feels(13, 15, 34.5)], ["13:00 Very hot until 16:00"]],
    [
        [feels(0, 23, 30), feels(11, 17, 36), feels(13, 14, 39)],
        ["13:00 Dangerous heat until 15:00"]
    ],
    [
        [feels(0, 23, -10), feels(6, 8, -15), feels(20, 21, -28)],
        ["Now Very cold until 09:00", "20:00 Dangerous cold until 22:00"]
    ],
    [
        [over(10, 14, WIND), over(21, 21, { windKph: 41 })],
        ["21:00 Very strong wind until 22:00"]
    ],
    [
        [over(9, 10, { uv: 3 }), over(14, 15, { uv: 7 })],
        ["09:00 Sunscreen on until 16:00"]
    ],
    [[over(10, 11, WIND)], ["10:00 Strong wind until 12:00"]],
    [[over(10, 10, WIND), over(12, 12, WIND)], []],
    [[over(14, 15, { precipProb: 30 })], ["14:00 Showers possible until 16:00"]],
    [
        [over(14, 15, { precipProb: 39, tempC: -2 })],
        ["14:00 Snow showers possible until 16:00"]
    ],
    [[over(14, 15, { precipProb: 29 })], []],
    [[over(14, 15, { precipProb: 35 }), ...showersAt(20)], ["20:00 Rain until 21:00"]]
])("%j reads %j", (spans, lines) => {
    expect(planAt("07:30", spans)).toEqual(lines);
});

test("great heat goes by the feels-like, whatever the sensitivity", () => {
    expect(planAt("07:00", [feels(0, 23, 34)], { coldSensitivity: -2 })).toEqual([]);
    expect(planAt("07:00", [feels(0, 23, 35)], { coldSensitivity: 2 })).toEqual([
        "Now Very hot into the night"
    ]);
});

describe("the hours out", () => {
    const SHORT_DAY = { leaveHour: 10, homeHour: 16 };

    test("do not end a spell", () => {
        expect(planAt("07:00", [over(15, 19, RAIN)], SHORT_DAY)).toEqual([
            "15:00 Rain until 20:00"
        ]);
    });

    test("leave evening rain a note, with no umbrella", () => {
        const outfit = outfitAt("07:10", [...DAY_A, over(21, 22, RAIN)], SHORT_DAY);
        expect(accessoryIds(outfit)).toEqual([]);
        expect(planOf(outfit).at(-1).kind).toBe("outside");
        expect(planLines(outfit).at(-1)).toBe(
            "21:00 Rain until 23:00, once you are home"
        );
    });

    test.each([
        [{}, ["01:00 Rain until 05:00, before you leave"]],
        [
            NIGHT_SHIFT,
            ["01:00 Rain until 05:00", "01:00 Wed Rain until 05:00 on Wednesday"]
        ]
    ])("%j put tomorrow's early rain as %j", (hours, lines) => {
        expect(planLines(firstOutfit(tomorrowWith([over(1, 4, RAIN)], hours)))).toEqual(
            lines
        );
    });
});

test.each([
    ["C", ["UV 6", "feels 22°", "36 km/h", "feels 18°", "80%"]],
    ["F", ["UV 6", "feels 72°", "22 mph", "feels 64°", "80%"]]
])("in °%s, the steps' figures are %j", (unit, figures) => {
    const outfit = outfitAt("07:00", [
        ...DAY_A,
        over(10, 14, { uv: 5.6 }),
        over(15, 17, { windKph: 36 }),
        over(20, 21, RAIN)
    ]);
    expect(planOf(outfit).map((step) => stepFigure(wordingOf({ unit }), step))).toEqual(
        figures
    );
});

test.each([
    [
        [feels(3, 3, -5), feels(14, 14, 19), feels(21, 21, 10)],
        "Coldest at 21:00 (feels 10°), warmest at 14:00 (19°)."
    ],
    [[], "Feels like 15° throughout."]
])("with no step, %j is one line", (spans, line) => {
    const outfit = outfitAt("07:00", spans);
    expect([
        planOf(outfit),
        extremesText(wordingOf(), extremesOf(outfit), outfit.day)
    ]).toEqual([[], line]);
});

describe("a crowded day", () => {
    // It has open, off, on, warmer, sun, wind and rain before the hours out.
    const CROWDED = [
        feels(0, 7, 10),
        feels(8, 20, 18),
        feels(12, 16, 22),
        feels(21, 22, 6),
        over(10, 14, { uv: 4 }),
        over(13, 14, WIND),
        ...showersAt(2)
    ];
    const keptWith = (...spans) =>
        planOf(outfitAt("01:00", [...CROWDED, ...spans])).map(({ kind }) => kind);

    test.each([
        [0, "off on open sun warmer wind"],
        [1, "off on open sun warmer"],
        [2, "off on open warmer"],
        [3, "off on open"],
        [4, "off on"],
        [5, "open"],
        [6, ""]
    ])("with %d showers, keeps %j beside them", (count, kinds) => {
        const kept = keptWith(...showersAt(...[7, 10, 13, 16, 19, 22].slice(0, count)));
        expect(
            kept
                .filter((kind) => kind !== "wet")
                .sort()
                .join(" ")
        ).toBe(kinds);
        expect(kept).toHaveLength(6);
    });

    test("keeps wind before possible showers, and those before rain at home", () => {
        const chance = over(18, 18, { precipProb: 35 });
        const lesser = (kinds) => kinds.filter((kind) => /wind|maybe|outside/.test(kind));
        expect(lesser(keptWith(chance))).toEqual(["wind"]);
        expect(lesser(keptWith(chance, over(13, 14, { windKph: 0 })))).toEqual(["maybe"]);
    });

    test("never drops a hazard", () => {
        const kept = keptWith(
            ...showersAt(7, 10, 13, 16, 19, 22),
            over(9, 9, { windKph: 50 }),
            feels(14, 14, 36)
        );
        expect(kept.join(" ")).toBe("wet gale wet wet heat wet wet wet");
    });
});

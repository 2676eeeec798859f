import { dayWith, outfitAt, reasonLines, tomorrowWith } from "@test/advice";
import {
    ICE,
    NIGHT_SHIFT,
    RAIN,
    SNOW,
    accessoryIds,
    dayAt,
    feels,
    inSeoul
} from "@test/weather";

import { firstOutfit, nowOutfit, periodOutfit } from "./outfits";

const idsAt = (...scene) => accessoryIds(outfitAt(...scene));

test.each([
    [{ precipProb: 39, code: 61 }, []],
    [{ precipProb: 40, code: 61 }, ["umbrella"]],
    [{ precipProb: 1, code: 61 }, []],
    [{ precipProb: 80, code: 65 }, ["umbrella", "waterproofShoes"]],
    [{ precipProb: 80, code: 82 }, ["umbrella", "waterproofShoes"]],
    [{ precipProb: 95, code: 61, windKph: 58 }, ["raincoat"]],
    [{ precipProb: 95, code: 61, windKph: 40 }, ["umbrella"]],
    [SNOW, ["boots", "gloves"]],
    [ICE, ["boots", "gloves", "umbrella"]],
    [{ precipProb: 71, code: 3, tempC: 15 }, ["umbrella"]],
    [{ precipProb: 71, code: 3, tempC: -5 }, ["boots", "gloves"]],
    [{ precipProb: null, code: 61 }, ["umbrella"]],
    [{ precipProb: null, code: 3 }, []],
    [{ precipProb: null, code: null, uv: null, windKph: null }, []],
    [{ uv: 2.4 }, []],
    [{ uv: 2.5 }, ["sunscreen"]],
    [{ uv: 5.4 }, ["sunscreen"]],
    [{ uv: 5.5 }, ["hat", "parasol", "sunscreen"]],
    [{ uv: 9, windKph: 41 }, ["hat", "sunscreen"]]
])("one hour of %j adds %j", (readings, ids) => {
    expect(idsAt("07:00", [[15, 15, readings]])).toEqual(ids);
});

test("one hour of gale leaves the parasol for the rest of the sun", () => {
    expect(
        idsAt("07:00", [
            [11, 14, { uv: 9 }],
            [14, 14, { windKph: 41 }]
        ])
    ).toContain("parasol");
});

test("a gale in a dry hour leaves the umbrella", () => {
    expect(
        idsAt("07:00", [
            [9, 9, RAIN],
            [20, 20, { windKph: 45 }]
        ])
    ).toEqual(["umbrella"]);
});

test("boots stand in for waterproof shoes", () => {
    expect(
        idsAt("07:00", [
            [8, 8, SNOW],
            [15, 15, { ...RAIN, code: 65 }]
        ])
    ).toEqual(["boots", "gloves", "umbrella"]);
});

test("snow, bitter cold and sun give one pair of gloves and one hat", () => {
    const ids = idsAt("07:00", [feels(0, 23, -12), [9, 9, SNOW], [13, 13, { uv: 7 }]]);
    expect(ids.join(" ")).toBe("boots gloves parasol scarf sunscreen thermals warmHat");
});

describe("snow underfoot", () => {
    const FROST = [0, 23, { tempC: -3 }];
    test.each([
        ["after a night's snow", [[1, 4, SNOW]], ["boots: Snow underfoot"]],
        ["after a night's ice", [[1, 4, ICE]], ["boots: Ice underfoot"]],
        [
            "at 2°",
            [
                [1, 4, SNOW],
                [7, 7, { tempC: 2 }]
            ],
            ["boots: Snow underfoot"]
        ],
        [
            "after a thaw",
            [
                [1, 4, SNOW],
                [6, 6, { tempC: 2.1 }]
            ],
            []
        ],
        [
            "in a thaw",
            [
                [1, 4, SNOW],
                [7, 7, { tempC: 2.1 }]
            ],
            []
        ],
        ["12 hours on", [[19, 19, SNOW]], ["boots: Snow underfoot"]],
        ["13 hours on", [[18, 18, SNOW]], []]
    ])("%s", (_, spans, lines) => {
        expect(
            reasonLines(firstOutfit(tomorrowWith([FROST, ...spans], { homeHour: 17 })))
        ).toEqual(lines);
    });
});

describe("a period", () => {
    test("takes its worst hour, not its mean", () => {
        const day = dayWith(
            "05:00",
            [0, 0, 1, 2, 4, 6].map((uv, index) => [6 + index, 6 + index, { uv }])
        );
        expect(accessoryIds(periodOutfit(day, "morning"))).toEqual([
            "hat",
            "parasol",
            "sunscreen"
        ]);
        expect(accessoryIds(periodOutfit(day, "afternoon"))).toEqual([]);
    });

    test.each([
        ["16:20", ["umbrella"]],
        ["17:20", []],
        ["18:00", ["umbrella"]]
    ])("with rain from 15:00 to 17:00, seen at %s, has %j", (clock, ids) => {
        expect(
            accessoryIds(periodOutfit(dayWith(clock, [[15, 16, RAIN]]), "afternoon"))
        ).toEqual(ids);
    });
});

test.each([
    [
        [
            [14, 16, { precipProb: 50, code: 61 }],
            [15, 15, { precipProb: 70 }],
            [11, 14, { uv: 4 }],
            [13, 13, { uv: 6.6 }]
        ],
        ["umbrella: 70% rain at 15:00", "sunscreen hat parasol: UV 7 at 13:00"]
    ],
    [
        [feels(0, 23, 3), [7, 7, { ...SNOW, precipProb: 70 }]],
        ["boots gloves: 70% snow at 07:00", "scarf: For the cold"]
    ],
    [[[15, 15, { precipProb: null, code: 61 }]], ["umbrella: Rain at 15:00"]],
    [[[9, 9, ICE]], ["umbrella boots gloves: 80% ice at 09:00"]],
    [[[5, 5, RAIN]], ["umbrella: 80% rain now"]]
])("there is one row for each reason, from the worst hour of %j", (spans, lines) => {
    expect(reasonLines(outfitAt("05:30", spans))).toEqual(lines);
});

test("tomorrow's rain puts an umbrella on Tomorrow alone", () => {
    const weather = (hour, day) => (day === 1 && hour === 15 ? RAIN : {});
    const idsOn = (offset) =>
        accessoryIds(firstOutfit(dayAt(inSeoul("20:00"), weather, { offset })));
    expect([idsOn(0), idsOn(1)]).toEqual([[], ["umbrella"]]);
});

test.each([
    ["02:00", {}, 4, true, false],
    ["09:59", {}, 9, true, true],
    ["10:00", {}, 9, false, false],
    ["10:00", {}, 23, true, true],
    ["10:00", { leaveHour: 10, homeHour: 16 }, 16, true, false],
    ["20:00", NIGHT_SHIFT, 7, true, true],
    ["20:00", NIGHT_SHIFT, 8, false, false],
    ["03:00", NIGHT_SHIFT, 20, false, false]
])(
    "at %s, with hours %j, rain at %d is in Now: %p, in the first outfit: %p",
    (clock, hours, hour, now, first) => {
        const day = dayWith(clock, [[hour, hour, RAIN]], hours);
        expect(
            [nowOutfit, firstOutfit].map((dress) =>
                accessoryIds(dress(day)).includes("umbrella")
            )
        ).toEqual([now, first]);
    }
);

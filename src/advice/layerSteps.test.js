import { outfitAt, planAt, planLines, tipLine } from "@test/advice";
import { DAY_A, NIGHT_SHIFT, RAIN, feels, periodsFeel } from "@test/weather";

const layersAt = (...scene) => planAt(...scene).filter((line) => !line.includes("Rain"));

test.each([
    ["dry", []],
    ["with afternoon rain", [[13, 16, { ...RAIN, precipProb: 60 }]]]
])("on a day of 11° to 25°, %s, the coat comes off and goes back on", (_, spans) => {
    expect(layersAt("07:10", [...DAY_A, ...spans])).toEqual([
        "12:00 Coat off",
        "19:00 Coat back on, worn open"
    ]);
});

test.each([
    [-2, ["10:00 Jacket off", "21:00 Jacket back on"]],
    [
        2,
        [
            "10:00 Wear the heavy coat open",
            "13:00 Heavy coat off",
            "17:00 Heavy coat back on, worn open"
        ]
    ]
])("at sensitivity %d, that day's steps are %j", (coldSensitivity, lines) => {
    expect(planAt("07:10", DAY_A, { coldSensitivity })).toEqual(lines);
});

test.each([
    [
        "a warm afternoon",
        periodsFeel(14, 20, 14),
        ["12:00 Jacket off", "18:00 Jacket back on"],
        "Jacket until 12:00, then you can take it off."
    ],
    [
        "a warm evening",
        periodsFeel(14, 22, 20),
        ["12:00 Jacket off"],
        "Jacket until 12:00, then you can take it off."
    ],
    [
        "a cool last hour",
        [...periodsFeel(14, 22, 20), feels(19, 19, 19), feels(23, 23, 19)],
        ["12:00 Jacket off", "23:00 Jacket back on"],
        "Jacket until 12:00, then you can take it off."
    ],
    ["one warm hour", [feels(14, 14, 25)], [], "Cool enough for a jacket."],
    [
        "a cool evening",
        periodsFeel(24, 24, 15),
        ["18:00 Jacket on"],
        "Take a jacket for 18:00."
    ],
    [
        "a cold start",
        [feels(0, 9, 4), feels(10, 23, 13)],
        ["10:00 Wear the padded coat open"],
        "You can wear the padded coat open from 10:00."
    ],
    [
        "a mild afternoon",
        periodsFeel(10, 18, 10),
        ["12:00 Wear the coat open until 18:00"],
        "You can wear the coat open from 12:00."
    ],
    [
        "a cold evening",
        periodsFeel(18, 18, 10),
        ["Now Wear the coat open until 18:00"],
        "Take a coat for 18:00."
    ],
    [
        "a slow return of the cold",
        [...periodsFeel(10, 22, 18), feels(22, 23, 11)],
        ["12:00 Coat off", "18:00 Coat back on, worn open until 22:00"],
        "Coat until 12:00, then you can take it off."
    ],
    [
        "a cardigan that only covers short sleeves",
        [feels(0, 23, 21), feels(11, 19, 23), feels(13, 16, 28)],
        ["11:00 Cardigan off", "20:00 Cardigan back on"],
        "Cardigan until 11:00, then you can take it off."
    ]
])("%s", (_, spans, plan, tip) => {
    const outfit = outfitAt("07:00", spans);
    expect([planLines(outfit), tipLine(outfit)]).toEqual([plan, tip]);
});

describe("a warmer layer", () => {
    test("is taken along when none is worn", () => {
        const outfit = outfitAt("12:10", DAY_A);
        expect([planLines(outfit), tipLine(outfit)]).toEqual([
            ["19:00 Take a jacket"],
            "Take a jacket for 19:00."
        ]);
    });

    test.each([
        [[feels(20, 23, 11)], ["20:00 Out after 20:00? Wear a coat instead."]],
        [[feels(22, 23, 10)], ["22:00 Out after 22:00? Wear a coat instead."]],
        [
            [feels(19, 20, 10), feels(21, 23, 3)],
            ["19:00 Out after 19:00? Wear a padded coat, scarf and gloves instead."]
        ],
        [
            [feels(19, 22, 10), feels(23, 23, 3)],
            ["19:00 Out after 19:00? Wear a coat instead."]
        ],
        [[feels(20, 20, 5)], []],
        [[feels(0, 19, 14), feels(20, 23, 11)], []]
    ])("than a jacket, for %j, is %j", (spans, lines) => {
        expect(planAt("13:00", spans)).toEqual(lines);
    });

    test("follows the cold sensitivity", () => {
        expect(planAt("13:00", periodsFeel(18, 18, 13), { coldSensitivity: 2 })).toEqual([
            "18:00 Out after 18:00? Wear a coat instead."
        ]);
    });

    test("counts a cold spell from 23:00 on a night shift", () => {
        expect(planAt("18:00", [feels(23, 23, 9), feels(0, 0, 9)], NIGHT_SHIFT)).toEqual([
            "23:00 Out after 23:00? Wear a coat instead."
        ]);
    });
});

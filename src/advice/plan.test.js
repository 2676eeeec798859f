import { planAt } from "@test/planLines";
import { ICE, RAIN, SNOW, feels, periodsFeel } from "@test/weather";

const WIND = { windKph: 35 };
const STEADY = "Now Feels like 15° for the rest of the day";

const showersAt = (...hours) => hours.map((hour) => [hour, hour, RAIN]);

describe("wet steps", () => {
    test.each([
        [[[15, 16, RAIN]], ["15:00 Rain likely until 17:00"]],
        [[[15, 16, SNOW]], ["15:00 Snow likely until 17:00"]],
        [[[5, 8, ICE]], ["Now Sleet or ice likely until 09:00"]],
        [showersAt(10, 12), ["10:00 Rain likely until 13:00"]],
        [
            showersAt(10, 13),
            ["10:00 Rain likely until 11:00", "13:00 Rain likely until 14:00"]
        ],
        [
            [
                [10, 12, RAIN],
                [13, 13, SNOW]
            ],
            ["10:00 Snow at times until 14:00"]
        ],
        [
            [
                [10, 12, SNOW],
                [13, 13, ICE]
            ],
            ["10:00 Sleet or ice at times until 14:00"]
        ],
        [showersAt(22, 23), ["22:00 Rain likely until midnight"]],
        [showersAt(22, 23, 0), ["22:00 Rain likely into the night"]],
        [showersAt(6), [STEADY]]
    ])("%j reads %j", (spans, lines) => {
        expect(planAt("07:30", spans)).toEqual(lines);
    });

    test("start at 06:00 for someone who is up early", () => {
        expect(planAt("02:00", [[2, 7, RAIN]])).toEqual([
            "06:00 Rain likely until 08:00"
        ]);
    });
});

describe("once a day", () => {
    test.each([
        [[feels(0, 23, 30), feels(13, 15, 35)], "13:00 Dangerous heat until 16:00"],
        [
            [feels(0, 23, -10), feels(6, 8, -15), feels(20, 21, -15)],
            "Now Dangerous cold until 09:00, and again from 20:00"
        ],
        [
            [
                [9, 10, { uv: 3 }],
                [14, 15, { uv: 7 }]
            ],
            "09:00 Sunscreen on until 16:00"
        ],
        [[[10, 11, WIND]], "10:00 Strong wind until 12:00"],
        [
            [
                [10, 10, WIND],
                [12, 12, WIND]
            ],
            STEADY
        ]
    ])("%j reads %j", (spans, line) => {
        expect(planAt("07:00", spans)).toEqual([line]);
    });
});

test("a day with no step names its coldest and its warmest hour", () => {
    expect(
        planAt("07:00", [feels(3, 3, -5), feels(14, 14, 19), feels(21, 21, 10)])
    ).toEqual([
        "14:00 Warmest hour: feels like 19°",
        "21:00 Coldest hour: feels like 10°"
    ]);
});

describe("five steps at most", () => {
    test("keep the wet and dangerous ones", () => {
        const hot = [feels(0, 23, 30), feels(20, 20, 36), [9, 16, { uv: 8, ...WIND }]];
        expect(planAt("07:00", [...hot, ...showersAt(8, 11, 14, 17)])).toEqual([
            "08:00 Rain likely until 09:00",
            "11:00 Rain likely until 12:00",
            "14:00 Rain likely until 15:00",
            "17:00 Rain likely until 18:00",
            "20:00 Dangerous heat until 21:00"
        ]);
    });

    test("drop off and on as a pair", () => {
        const lines = planAt("06:00", [
            ...periodsFeel(14, 23, 14),
            ...showersAt(6, 9, 19, 22)
        ]);
        expect(lines).toHaveLength(4);
        expect(lines.join()).not.toContain("jacket");
    });

    test("end with one that takes in the remaining showers", () => {
        const lines = planAt("06:00", showersAt(6, 9, 12, 15, 18, 21));
        expect(lines.slice(3)).toEqual([
            "15:00 Rain likely until 16:00",
            "18:00 Rain at times until 22:00"
        ]);
    });
});

import { tomorrowWith } from "@test/advice";
import { ICE, RAIN, SNOW, THUNDER, inSeoul, outlookOf } from "@test/weather";

import { skyOfDay, skyOfHour } from "./sky";

test.each([
    [{ code: 0 }, "clear"],
    [{ code: 2 }, "partlyCloudy"],
    [{ code: 3 }, "cloudy"],
    [{ code: 45 }, "fog"],
    [{ code: null }, "unknown"],
    [{ code: 42 }, "unknown"],
    [RAIN, "rain"],
    [SNOW, "snow"],
    [ICE, "mix"],
    [THUNDER, "thunder"],
    [{ code: 61, precipProb: 1 }, "cloudy"],
    [{ code: 95, precipProb: 39 }, "cloudy"],
    [{ code: 61, precipProb: null }, "rain"],
    [{ code: 0, precipProb: 71 }, "rain"]
])("an hour of %j draws %s", (readings, condition) => {
    const { present } = outlookOf(inSeoul("12:00"), () => readings);
    expect(skyOfHour(present).condition).toBe(condition);
});

test.each([
    ["one wet hour", [[23, 23, RAIN]], "rain"],
    ["rain before the hours out", [[0, 6, RAIN]], "clear"],
    [
        "rain and a little snow",
        [
            [6, 20, RAIN],
            [21, 21, SNOW]
        ],
        "snow"
    ],
    [
        "a cloudy night",
        [
            [0, 23, { code: 3 }],
            [8, 14, { code: 2 }]
        ],
        "partlyCloudy"
    ],
    ["unlikely rain", [[0, 23, { code: 61, precipProb: 30 }]], "cloudy"],
    [
        "few codes",
        [
            [0, 23, { code: null }],
            [9, 9, { code: 45 }]
        ],
        "fog"
    ]
])("a day with %s", (_, spans, condition) => {
    expect(skyOfDay(tomorrowWith(spans))).toEqual({ condition, isDay: true });
});

test("a day with no daylight draws the night", () => {
    expect(skyOfDay(tomorrowWith([[0, 23, { isDay: false }]]))).toEqual({
        condition: "clear",
        isDay: false
    });
});

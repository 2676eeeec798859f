import { outfitAt, planLines, tipLine } from "@test/advice";
import { ICE, NIGHT_SHIFT, SETTINGS, accessoryIds, feels, inSeoul } from "@test/weather";

import {
    feelsLikeForCoat,
    nudgeSensitivity,
    openingDay,
    showsNow,
    wearerOf
} from "./wearer";

const out = (leaveHour, homeHour) => wearerOf({ ...SETTINGS, leaveHour, homeHour });

test.each([
    [7, 0, "00:00", false, "today"],
    [7, 0, "11:59", false, "today"],
    [7, 0, "12:00", true, "today"],
    [7, 0, "17:59", true, "today"],
    [7, 0, "18:00", true, "tomorrow"],
    [7, 9, "08:59", false, "today"],
    [7, 9, "09:00", true, "today"],
    [15, 23, "19:59", false, "today"],
    [15, 23, "20:00", true, "tomorrow"],
    [19, 8, "18:15", false, "today"],
    [19, 8, "23:59", false, "today"],
    [19, 8, "00:00", true, "today"],
    [19, 8, "07:59", true, "today"],
    [19, 8, "08:00", false, "today"],
    [22, 6, "02:59", false, "today"],
    [22, 6, "03:00", true, "today"]
])(
    "out from %d to %d, at %s Now is %p and the app opens %s",
    (leave, home, clock, isNow, day) => {
        expect(showsNow(inSeoul(clock), out(leave, home))).toBe(isNow);
        expect(openingDay(inSeoul(clock), out(leave, home))).toBe(day);
    }
);

test("a night worker is dressed for freezing rain after midnight, and told its day", () => {
    const outfit = outfitAt("18:15", [feels(0, 23, 5), [1, 4, ICE]], NIGHT_SHIFT);
    expect(accessoryIds(outfit)).toEqual(["boots", "gloves", "umbrella"]);
    expect(tipLine(outfit)).toBe(
        "Dry until 01:00 tomorrow, then ice: wear boots that grip."
    );
    expect(planLines(outfit)).toEqual(["01:00 Tue Ice until 05:00 tomorrow"]);
});

test.each([
    [-2, 7],
    [0, 11],
    [1, 13]
])("at sensitivity %d, a coat starts at a feels-like of %d°", (coldSensitivity, from) => {
    const outerAt = (degrees) =>
        outfitAt("13:00", [feels(0, 23, degrees)], { coldSensitivity }).outer;
    expect(feelsLikeForCoat(coldSensitivity)).toBe(from);
    expect([outerAt(from), outerAt(from + 1)]).toEqual(["coat", "jacket"]);
});

test("sensitivity moves a step at a time, from -2 to +2", () => {
    expect([-2, 0, 2].map((level) => nudgeSensitivity(level, 1))).toEqual([-1, 1, 2]);
    expect([-2, 0, 2].map((level) => nudgeSensitivity(level, -1))).toEqual([-2, -1, 1]);
});

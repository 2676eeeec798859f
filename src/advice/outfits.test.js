import { basisText } from "@/i18n/outfitWords";

import { dayWith, outfitAt, tomorrowWith } from "@test/advice";
import {
    DAY_A,
    NIGHT_SHIFT,
    RAIN,
    accessoryIds,
    clothesOf,
    dayAt,
    during,
    feels,
    inSeoul,
    periodsFeel,
    wordingOf
} from "@test/weather";

import { firstOutfit, hourOutfit, periodOutfit } from "./outfits";

const basisOf = (outfit) => basisText(wordingOf(), outfit);
const tomorrowsOutfit = (...scene) => firstOutfit(tomorrowWith(...scene));

/** The hour after 07:00 makes up for it, so that the morning's mean stands. */
const dayOfMeans = ([morning, afternoon, evening], leaving) => [
    ...periodsFeel(morning, afternoon, evening),
    feels(7, 7, leaving),
    feels(8, 8, 2 * morning - leaving)
];

describe("the first outfit of a day of 11° to 25°", () => {
    test("is a coat over long sleeves the night before", () => {
        expect(clothesOf(tomorrowsOutfit(DAY_A))).toEqual([
            "coat",
            "longSleeve",
            "jeans"
        ]);
    });

    test.each([
        ["07:10", {}, "day", ["coat", "longSleeve", "jeans"]],
        ["09:10", {}, "day", ["jacket", "shortSleeve", "jeans"]],
        ["12:10", {}, "now", [null, "longSleeve", "lightTrousers"]],
        [
            "07:10",
            { leaveHour: 10, homeHour: 16 },
            "day",
            ["cardigan", "shortSleeve", "lightTrousers"]
        ]
    ])("at %s, with hours %j, is the %s outfit %j", (clock, hours, kind, clothes) => {
        const outfit = outfitAt(clock, DAY_A, hours);
        expect([outfit.kind, clothesOf(outfit)]).toEqual([kind, clothes]);
    });
});

describe("All day", () => {
    test.each([
        [[10, 24, 15], 10, ["coat", "longSleeve", "jeans"]],
        [[13, 18, 14], 8, ["heavyCoat", "longSleeve", "jeans"]],
        [[21, 29, 25], 20, ["cardigan", "shortSleeve", "lightTrousers"]],
        [[21, 22, 21], 20, [null, "longSleeve", "lightTrousers"]],
        [[24, 32, 28], 23, [null, "sleeveless", "shorts"]],
        [[18, 19, 8], 18, ["heavyCoat", "longSleeve", "jeans"]],
        [[9, 11, 10], 9, ["coat", "knit", "jeans"]]
    ])("parts of %j and %d° at 07:00 give %j", (means, leaving, clothes) => {
        expect(clothesOf(tomorrowsOutfit(dayOfMeans(means, leaving)))).toEqual(clothes);
    });

    test("takes its cold extras from the first hour out, if that is the lowest", () => {
        expect(accessoryIds(tomorrowsOutfit(dayOfMeans([8, 14, 9], 4)))).toEqual([
            "gloves",
            "scarf"
        ]);
    });

    test.each([
        [{}, "jacket"],
        [NIGHT_SHIFT, "paddedCoat"]
    ])("with hours %j, a night of -10° gives a %s", (hours, outer) => {
        expect(tomorrowsOutfit([feels(0, 5, -10)], hours).outer).toBe(outer);
    });

    test("after midnight is still for the shift that began yesterday", () => {
        const outfit = outfitAt("01:00", [feels(0, 5, 6), feels(22, 23, -8)], {
            leaveHour: 22,
            homeHour: 6
        });
        expect([outfit.kind, outfit.outer]).toEqual(["day", "heavyCoat"]);
    });

    test("makes do with the parts that have hours", () => {
        const day = tomorrowWith([...periodsFeel(0, 18, 10), [0, 11, null]]);
        expect(clothesOf(firstOutfit(day))).toEqual(["coat", "longSleeve", "jeans"]);
        expect(periodOutfit(day, "morning")).toBeNull();
    });

    test("is null with no forecast for the hours out", () => {
        expect(firstOutfit(dayWith("03:00", [[7, 23, null]]))).toBeNull();
    });
});

describe("a period", () => {
    test.each([
        ["morning", 6, 11],
        ["afternoon", 12, 17],
        ["evening", 18, 23]
    ])("the %s is the mean of hours %d to %d", (name, first, last) => {
        const day = tomorrowWith([
            feels(0, 23, 40),
            feels(first, last, 12),
            feels(first, first, 0),
            feels(last, last, 6)
        ]);
        expect(periodOutfit(day, name)).toMatchObject({ effTempC: 9, outer: "coat" });
    });

    test.each([
        ["one gust", [[6, 6, { windKph: 90 }]], 15],
        ["steady wind", [[6, 11, { windKph: 31 }]], 14],
        [
            "wind known in part",
            [
                [6, 8, { windKph: 31 }],
                [9, 11, { windKph: null }]
            ],
            14
        ]
    ])("goes by its mean wind: %s", (_, spans, effTempC) => {
        expect(periodOutfit(tomorrowWith(spans), "morning").effTempC).toBe(effTempC);
    });
});

test("an hour is dressed for itself, in the season of its own day", () => {
    const weather = during(feels(3, 3, 8), [4, 4, RAIN]);
    const day = dayAt(inSeoul("20:00", "2026-02-28"), weather, { alertsPollen: true });
    const outfit = hourOutfit(day, day.outlook.hoursOn("2026-03-01")[3]);
    expect(outfit).toMatchObject({
        outer: "heavyCoat",
        accessories: [],
        banners: [{ ids: ["mask", "glasses"] }]
    });
    expect(basisOf(outfit)).toBe("Dressed for 8°");
});

describe("the line that explains the clothes", () => {
    test.each([
        [{ feelsLikeC: 14 }, 0, null],
        [{ feelsLikeC: 14 }, 2, "Dressed for 10°: you feel the cold"],
        [{ feelsLikeC: 14 }, -2, "Dressed for 18°: you run warm"],
        [{ feelsLikeC: 12, windKph: 35 }, 0, "Dressed for 11°: it is windy"],
        [{ feelsLikeC: 14, windKph: 35 }, 0, null]
    ])("on Now, for %j at sensitivity %d, is %j", (readings, coldSensitivity, line) => {
        expect(basisOf(outfitAt("13:00", [[0, 23, readings]], { coldSensitivity }))).toBe(
            line
        );
    });

    test.each([
        [[13, 18, 14], 8, 0, "Dressed for 8° at 07:00"],
        [[13, 18, 9], 13, 0, "Dressed for 9° in the evening"],
        [[13, 18, 14], 8, 1, "Dressed for 6° at 07:00: you feel the cold"],
        [[24, 32, 28], 23, 0, "Dressed for 32° in the afternoon"],
        [[24, 27, 25], 23, 0, "Dressed for 23° at 07:00"]
    ])(
        "on All day, for %j and %d° at sensitivity %d, is %j",
        (means, leaving, coldSensitivity, line) => {
            expect(
                basisOf(tomorrowsOutfit(dayOfMeans(means, leaving), { coldSensitivity }))
            ).toBe(line);
        }
    );
});

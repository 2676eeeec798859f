import { basisText, reasonText } from "@/i18n/adviceWords";

import {
    RAIN,
    SETTINGS,
    accessoryIds,
    clothesOf,
    dayAt,
    during,
    feels,
    inSeoul,
    outlookOf,
    periodsFeel,
    wordingOf
} from "@test/weather";

import { allDayOutfit, hourOutfit, nowOutfit, periodOutfit } from "./outfits";

const tomorrowWith = (spans, settings) =>
    dayAt(inSeoul("20:00"), during(...spans), { offset: 1, ...settings });
const basisOf = (outfit) => basisText(wordingOf(), outfit);

/** The hour after 07:00 makes up for it, so that the morning's mean stands. */
const dayOfMeans = ([morning, afternoon, evening], leaving) => [
    ...periodsFeel(morning, afternoon, evening),
    feels(7, 7, leaving),
    feels(8, 8, 2 * morning - leaving)
];

describe("All day", () => {
    test.each([
        [[10, 24, 15], 10, ["coat", "longSleeve", "jeans"]],
        [[13, 18, 14], 8, ["heavyCoat", "longSleeve", "jeans"]],
        [[21, 29, 25], 20, ["cardigan", "shortSleeve", "lightTrousers"]],
        [[21, 22, 21], 20, [null, "longSleeve", "lightTrousers"]],
        [[24, 32, 28], 23, [null, "sleeveless", "shorts"]],
        [[18, 19, 8], 18, ["heavyCoat", "longSleeve", "jeans"]],
        [[9, 11, 10], 9, ["coat", "knit", "jeans"]]
    ])("periods %j and %d° at 07:00 give %j", (means, leaving, clothes) => {
        const day = tomorrowWith(dayOfMeans(means, leaving));
        expect(clothesOf(allDayOutfit(day))).toEqual(clothes);
    });

    test("takes its cold extras from the lowest of the four", () => {
        const outfit = allDayOutfit(tomorrowWith(dayOfMeans([8, 14, 9], 4)));
        expect(accessoryIds(outfit)).toEqual(["gloves", "scarf"]);
    });

    test("does not dress for the night", () => {
        const outfit = allDayOutfit(tomorrowWith([feels(0, 5, -10)]));
        expect(clothesOf(outfit)).toEqual(["jacket", "longSleeve", "jeans"]);
    });

    test("makes do with the periods that have hours", () => {
        const day = tomorrowWith([...periodsFeel(0, 18, 10), [0, 11, null]]);
        expect(clothesOf(allDayOutfit(day))).toEqual(["coat", "longSleeve", "jeans"]);
        expect(periodOutfit(day, "morning")).toBeNull();
    });

    test("is null for a day with night hours only", () => {
        expect(allDayOutfit(tomorrowWith([[6, 23, null]]))).toBeNull();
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
    const outlook = outlookOf(inSeoul("20:00", "2026-02-28"), weather);
    const hour = outlook.hoursOn("2026-03-01")[3];
    const outfit = hourOutfit(outlook, hour, { ...SETTINGS, alertsPollen: true });
    expect(outfit).toMatchObject({
        outer: "heavyCoat",
        accessories: [],
        seasonItems: ["mask", "glasses"]
    });
    expect(basisOf(outfit)).toBe("03:00: feels like 8°");
});

describe("the line that explains the clothes", () => {
    test.each([
        [{ feelsLikeC: 14 }, {}, ""],
        [
            { feelsLikeC: 14 },
            { coldSensitivity: 2 },
            "Dressed for 10°: you feel the cold"
        ],
        [{ feelsLikeC: 14 }, { coldSensitivity: -2 }, "Dressed for 18°: you run warm"],
        [{ feelsLikeC: 12, windKph: 35 }, {}, "Dressed for 11°: it is windy"],
        [{ feelsLikeC: 14, windKph: 35 }, {}, ""]
    ])("on Now, for %j and %j, is %j", (readings, settings, line) => {
        const day = dayAt(inSeoul("09:00"), () => readings, settings);
        expect(basisOf(nowOutfit(day))).toBe(line);
    });

    test.each([
        [[13, 18, 14], 8, 0, "For 8° at 07:00"],
        [[13, 18, 9], 13, 0, "For 9° in the evening"],
        [[13, 18, 14], 8, 1, "For 8° at 07:00 · Dressed for 6°: you feel the cold"]
    ])("on All day names the coldest of %j and %d°", (means, leaving, level, line) => {
        const day = tomorrowWith(dayOfMeans(means, leaving), { coldSensitivity: level });
        expect(basisOf(allDayOutfit(day))).toBe(line);
    });

    test.each([
        [[24, 32, 28], "For 32° in the afternoon"],
        [[24, 27, 25], "For 23° at 07:00"]
    ])("on a day of %j, with no outer layer, explains the top", (means, line) => {
        expect(basisOf(allDayOutfit(tomorrowWith(dayOfMeans(means, 23))))).toBe(line);
    });

    test("on a period gives its feels-like", () => {
        const day = tomorrowWith(periodsFeel(10, 24, 15));
        expect(basisOf(periodOutfit(day, "afternoon"))).toBe("Feels like 24°");
    });
});

test("in °F, a cold extra's reason and the basis name the same temperature", () => {
    const words = wordingOf({ unit: "F" });
    const outfit = allDayOutfit(tomorrowWith([feels(0, 23, -4.6)]));
    expect(basisText(words, outfit)).toBe("For 24° at 07:00");
    expect(reasonText(words, outfit.accessories[0].reason)).toBe("For 24°");
});

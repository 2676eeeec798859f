import { weekText } from "@/i18n/weekWords";

import {
    ICE,
    RAIN,
    SETTINGS,
    SNOW,
    accessoryIds,
    during,
    inSeoul,
    outlookOf,
    wordingOf
} from "@test/weather";

import { weekRows, weekSummary } from "./week";

const MONDAY = "2026-11-09";
const words = wordingOf();

const rowsAt = (clock, weather) => weekRows(outlookOf(inSeoul(clock), weather), SETTINGS);

/** The summary of five days from Monday, each the same all day; null is a missing day. */
const summaryOf = (days) => {
    const rows = rowsAt("07:00", (_, day) => (day in days ? days[day] : {}));
    return weekText(words, weekSummary(rows), MONDAY);
};

describe("a row", () => {
    test("has the air's min and max over the whole local day", () => {
        const [today] = rowsAt(
            "20:00",
            during([0, 0, { tempC: 3 }], [14, 14, { tempC: 21 }])
        );
        expect(today).toMatchObject({ date: MONDAY, minC: 3, maxC: 21 });
    });

    test.each([
        [{ tempC: 10.1, feelsLikeC: 7.2 }, false],
        [{ tempC: 10.1, feelsLikeC: 7.1 }, true],
        [{ tempC: 30, feelsLikeC: 33 }, true]
    ])("for %j also gives the feels-like: %p", (readings, expected) => {
        expect(rowsAt("07:00", during([14, 14, readings]))[1].feelsDifferent).toBe(
            expected
        );
    });

    test("for today takes its icon and chance from the hours ahead", () => {
        const [today, tomorrow] = rowsAt(
            "12:00",
            during([8, 9, RAIN], [15, 15, { precipProb: 20 }])
        );
        expect(today).toMatchObject({ precipProb: 20, sky: { condition: "clear" } });
        expect(accessoryIds(today.outfit)).toEqual([]);
        expect(tomorrow).toMatchObject({ precipProb: 80, sky: { condition: "rain" } });
    });

    test("with no hours has no figures and no outfit", () => {
        const rows = rowsAt("07:00", (_, day) => (day === 2 ? null : {}));
        expect(rows).toHaveLength(5);
        expect(rows[2]).toMatchObject({ minC: null, maxC: null, feelsDifferent: false });
        expect(rows[2].outfit).toBeNull();
    });
});

describe("the week summary", () => {
    test.each([
        [[15, 13, 16, 12, 14], "A steady week of jacket weather."],
        [[15, 15, 10, 15, 15], "A fairly steady week: mostly jacket weather."],
        [[15, 15, 15, 15, 10], "A fairly steady week: mostly jacket weather."],
        [[15, 10, 18, 6, 25], "No lasting change this week: dress day by day."],
        [[15, 10, 10, 10, 10], "Jacket weather today, a coat from tomorrow."],
        [[15, 15, 15, 10, 10], "Jacket weather until Wednesday, then a coat."],
        [
            [15, 15, 10, 6, 6],
            "Jacket weather until tomorrow, then a coat or a heavy coat."
        ],
        [[15, 15, 10, 10, 15], "Jacket weather today, a coat Wednesday and Thursday."],
        [[15, 6, 10, 2, 2], "Jacket weather today, a coat or heavier from tomorrow."],
        [
            [2, 10, 6, 15, 15],
            "Padded-coat weather today, a heavy coat or lighter from tomorrow."
        ],
        [[15, 18, 15, 10, 10], "Jacket weather today, a coat from Thursday."],
        [[21, 21, 25, 25, 25], "Long-sleeve weather until tomorrow, then short sleeves."],
        [[15, 15, 15, null, null], "Steady jacket weather as far as the forecast goes."],
        [[15, 15, 10, null, 10], "No lasting change this week: dress day by day."]
    ])("of %j is %j", (temperatures, sentence) => {
        const days = temperatures.map((feelsLikeC) => feelsLikeC && { feelsLikeC });
        expect(summaryOf(days)).toBe(`${sentence} No rain or snow in sight.`);
    });

    test.each([
        [[RAIN, {}, {}, RAIN, {}], " Rain today and Thursday."],
        [[{}, SNOW, SNOW, {}, SNOW], " Snow tomorrow, Wednesday and Friday."],
        [[{}, {}, ICE, {}, {}], " Sleet or ice Wednesday."],
        [[{}, RAIN, SNOW, {}, {}], " Rain tomorrow; snow Wednesday."],
        [Array(5).fill(RAIN), " Rain every day."],
        [Array(5).fill({ precipProb: null, code: null }), ""]
    ])("names the wet days of %j", (days, sentence) => {
        expect(summaryOf(days)).toBe(`A steady week of jacket weather.${sentence}`);
    });

    test("does not say every day of a week that it knows in part", () => {
        expect(summaryOf([RAIN, RAIN, null, null, null])).toMatch(
            / Rain today and tomorrow\.$/
        );
    });

    test("is left out when no row has a forecast", () => {
        expect(weekSummary(rowsAt("03:00", during([6, 23, null])))).toBeNull();
    });
});

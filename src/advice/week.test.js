import { rowNote, weekText } from "@/i18n/weekWords";

import {
    DAY_A,
    ICE,
    NIGHT_SHIFT,
    RAIN,
    SETTINGS,
    SNOW,
    accessoryIds,
    clothesOf,
    during,
    feels,
    inSeoul,
    outlookOf,
    wordingOf
} from "@test/weather";

import { wearerOf } from "./wearer";
import { weekRows } from "./week";
import { weekSummary } from "./weekSummary";

const MONDAY = "2026-11-09";
const words = wordingOf();

const rowsAt = (clock, weather, settings) =>
    weekRows(outlookOf(inSeoul(clock), weather), wearerOf({ ...SETTINGS, ...settings }));
const summaryAt = (...scene) => weekText(words, weekSummary(rowsAt(...scene)), MONDAY);

/** The summary of five days from Monday, each the same all day; null is a missing day. */
const summaryOf = (days) =>
    summaryAt("07:00", (_, day) => (day in days ? days[day] : {}));

/** Weather that has `spans` on one day alone; today is day 0. */
const onDay =
    (own, ...spans) =>
    (hour, day) =>
        day === own ? during(...spans)(hour) : {};

describe("a row", () => {
    test("has the air's min and max over the whole local day", () => {
        const [today] = rowsAt(
            "20:00",
            during([0, 0, { tempC: 3 }], [14, 14, { tempC: 21 }])
        );
        expect(today).toMatchObject({ date: MONDAY, minC: 3, maxC: 21 });
    });

    test.each([
        ["07:10", DAY_A, ["coat", "longSleeve", "jeans"]],
        [
            "15:10",
            [feels(0, 9, 3), feels(10, 23, 22)],
            [null, "longSleeve", "lightTrousers"]
        ]
    ])("for today at %s has the first outfit", (clock, spans, clothes) => {
        expect(clothesOf(rowsAt(clock, during(...spans))[0].outfit)).toEqual(clothes);
    });

    test.each([
        [[14, 14, { tempC: 10.1, feelsLikeC: 7.2 }], {}, ""],
        [[14, 14, { tempC: 10.1, feelsLikeC: 7.1 }], {}, "Feels 7° to 15°"],
        [[14, 14, { tempC: 30, feelsLikeC: 33 }], {}, "Feels 15° to 33°"],
        [[3, 3, { tempC: 10, feelsLikeC: 2 }], {}, ""],
        [[1, 6, RAIN], {}, "Rain overnight"],
        [[21, 22, RAIN], { homeHour: 18 }, "Rain outside your hours"]
    ])("with %j and hours %j stays dry, and notes %j", (span, hours, note) => {
        const [, row] = rowsAt("07:00", during(span), hours);
        expect([row.sky.condition, row.precipProb, rowNote(words, row)]).toEqual([
            "clear",
            0,
            note
        ]);
    });

    test("during a night shift, notes the next shift's rain as later", () => {
        expect(
            rowNote(words, rowsAt("03:00", during([21, 22, RAIN]), NIGHT_SHIFT)[0])
        ).toBe("Rain later");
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
        expect(rows[2]).toMatchObject({
            minC: null,
            maxC: null,
            feelsRange: null,
            outfit: null
        });
    });
});

describe("the week summary", () => {
    const STEADY = "A steady week of jacket weather.";

    test.each([
        [[15, 13, 16, 12, 14], STEADY],
        [[15, 17, 19, 16, 15], "A steady week."],
        [
            [14, 0, 18, 18, 18],
            "Tomorrow is 14° colder: a padded coat. Wednesday is 18° warmer: a cardigan."
        ],
        [[14, 18, 18, 0, -2], "Thursday is 18° colder: a padded coat."],
        [[-25, -28, -5, 4, 2], "Wednesday is 23° warmer. Dangerous cold tomorrow."],
        [
            [14, 14, 29, 14, -3],
            "Wednesday is 15° warmer: a sleeveless top. Friday is 17° colder: a padded coat."
        ],
        [[15, 13, 11, 9, 10], "Turning 6° colder by Thursday: a coat."],
        [
            [36, 38, 40, 39, 37],
            "A steady week of sleeveless weather. Dangerous heat Wednesday and Thursday."
        ]
    ])("of %j is %j", (temperatures, sentence) => {
        const days = temperatures.map((feelsLikeC) => ({ feelsLikeC }));
        expect(summaryOf(days)).toBe(`${sentence} No rain or snow in sight.`);
    });

    test("compares whole outings, whatever the hour", () => {
        expect(summaryAt("22:00", during(...DAY_A))).toMatch(/^A steady week/);
    });

    test.each([
        [[RAIN, {}, {}, RAIN, {}], " Rain today and Thursday."],
        [[{}, SNOW, SNOW, {}, SNOW], " Snow tomorrow, Wednesday and Friday."],
        [[{}, RAIN, ICE, {}, {}], " Rain tomorrow; ice Wednesday."],
        [Array(5).fill(RAIN), " Rain every day."],
        [[{}, { precipProb: 35 }, {}, {}, {}], " Showers possible tomorrow."],
        [Array(5).fill({ precipProb: null, code: null }), ""]
    ])("names the wet days of %j", (days, sentence) => {
        expect(summaryOf(days)).toBe(STEADY + sentence);
    });

    test.each([
        [onDay(1, [1, 4, ICE]), {}, "Ice overnight into tomorrow."],
        [onDay(2, [1, 4, SNOW]), {}, "Snow overnight into Wednesday."],
        [onDay(1, [1, 4, ICE]), NIGHT_SHIFT, "Ice today."],
        [onDay(3, [20, 21, RAIN]), { homeHour: 18 }, "Rain outside your hours Thursday."],
        [onDay(1, [7, 19, RAIN], [7, 7, SNOW]), {}, "Rain and snow tomorrow."]
    ])("says when it is wet (%#)", (weather, hours, sentence) => {
        expect(summaryAt("09:00", weather, hours)).toBe(`${STEADY} ${sentence}`);
    });

    test("promises nothing of days that it does not know", () => {
        expect(summaryOf([{}, {}, {}, null, null])).toBe(
            "Steady as far as the forecast goes."
        );
        expect(summaryOf([RAIN, RAIN, null, null, null])).toMatch(
            / Rain today and tomorrow\.$/
        );
    });

    test("is left out when no row has a forecast", () => {
        expect(weekSummary(rowsAt("03:00", during([6, 23, null])))).toBeNull();
    });
});

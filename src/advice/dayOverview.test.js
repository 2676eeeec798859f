import { headerLines } from "@/i18n/headerWords";
import { swingText } from "@/i18n/tipWords";

import { tipLine } from "@test/advice";
import {
    dayAt,
    during,
    feels,
    inSeoul,
    periodsFeel,
    placeIn,
    wordingOf
} from "@test/weather";

import { headerOfDay, headerOfNow, isOver, swingOf } from "./dayOverview";
import { nowOutfit } from "./outfits";

const words = wordingOf();

describe("the swing tip", () => {
    const swingAt = (clock, means, { unit = "C", offset } = {}) => {
        const swing = swingOf(
            dayAt(inSeoul(clock), during(...periodsFeel(...means)), { offset })
        );
        return swing && swingText(wordingOf({ unit }), swing);
    };

    test.each([
        [[10, 24, 15], "The afternoon feels 14° warmer than the morning."],
        [[21, 29, 25], "The afternoon feels 8° warmer than the morning."],
        [[10, 17.4, 12], null],
        [[10, 17.5, 12], "The afternoon feels 8° warmer than the morning."],
        [[15, 20, 9], "The evening feels 11° colder than the afternoon."],
        [[20, 15, 9], "The evening feels 11° colder than the morning."]
    ])("for periods %j is %j", (means, line) => {
        expect(swingAt("07:00", means)).toBe(line);
    });

    test("in °F is the difference of the two figures as they are shown", () => {
        // 10.4 °C and 17.5 °C show as 51° and 64°.
        expect(swingAt("07:00", [10.4, 17.5, 12], { unit: "F" })).toContain(
            "feels 13° warmer"
        );
    });

    test("goes from Today once the evening begins, and stays on Tomorrow", () => {
        expect(swingAt("17:59", [10, 24, 15])).toContain("14°");
        expect(swingAt("18:00", [10, 24, 15])).toBeNull();
        expect(swingAt("18:00", [10, 24, 15], { offset: 1 })).toContain("14°");
    });

    test("is left out for a day with no hours", () => {
        const weather = (_, day) => (day === 1 ? null : {});
        expect(swingOf(dayAt(inSeoul("07:00"), weather, { offset: 1 }))).toBeNull();
    });
});

describe("Today's header", () => {
    const linesAt = (...scene) => headerLines(words, headerOfNow(dayAt(...scene)));

    test.each([
        [2.4, "UV 2 Low"],
        [2.5, "UV 3 Moderate"],
        [5.4, "UV 5 Moderate"],
        [5.6, "UV 6 High"],
        [7, "UV 7 High"],
        [7.5, "UV 8 Very high"],
        [10.4, "UV 10 Very high"],
        [10.5, "UV 11 Extreme"],
        [null, "UV –"]
    ])("UV %p reads %j", (uv, badge) => {
        const header = headerOfNow(dayAt(inSeoul("12:00"), () => ({ uv })));
        expect(words.uvBadge(header.uv)).toBe(badge);
    });

    test.each([
        [{ feelsLikeC: 2.2 }, "About the same as yesterday"],
        [{ feelsLikeC: 2.1 }, "2° warmer than yesterday"],
        [{ feelsLikeC: 9.1, tempC: 0 }, "5° colder than yesterday"],
        [null, null]
    ])("4.1° against %j at the same hour yesterday reads %j", (yesterday, line) => {
        const weather = (hour, day) =>
            hour !== 9 ? {} : day < 0 ? yesterday : { feelsLikeC: 4.1 };
        expect(linesAt(inSeoul("09:30"), weather).comparison).toBe(line);
    });

    test("compares by the clock across a clock change", () => {
        const weather = (hour) => ({ feelsLikeC: hour * 3 });
        const lines = linesAt("2026-10-25T09:00+01:00", weather, placeIn("Europe/Paris"));
        expect(lines.comparison).toBe("About the same as yesterday");
    });

    test("a bitter day after a worse one is never called mild", () => {
        const weather = (_, day) => ({ feelsLikeC: day < 0 ? -18 : -10 });
        expect(linesAt(inSeoul("09:00"), weather)).toMatchObject({
            feels: "Feels like -10°",
            range: "High -10°, low -10°",
            spoken: { feels: "Feels like -10 degrees" },
            comparison: "8° warmer than yesterday"
        });
        expect(tipLine(nowOutfit(dayAt(inSeoul("09:00"), weather)))).not.toMatch(
            /hot|mild|light jacket/i
        );
    });
});

describe("a later day's header", () => {
    const headerOn = (offset, weather) =>
        headerOfDay(dayAt(inSeoul("20:00"), weather, { offset }));

    test("has the labelled high, the outing's feels-like and the highest UV", () => {
        const weather = during([3, 3, { tempC: 4, feelsLikeC: 1 }], feels(7, 7, 8), [
            14,
            14,
            { tempC: 24, feelsLikeC: 22, uv: 6.2 }
        ]);
        const header = headerOn(1, weather);
        expect(header.uv).toEqual({ index: 6, band: "high" });
        expect(headerLines(words, header)).toMatchObject({
            caption: "High",
            temperature: "24°",
            feels: "Feels 8° to 22°",
            range: "Low 4°"
        });
    });

    test("compares tomorrow's outing with today's, and no later day's", () => {
        const colder = during(feels(0, 6, 40), feels(7, 23, 10));
        const comparisonOn = (offset) =>
            headerLines(
                words,
                headerOn(offset, (hour, day) => (day > 0 ? colder(hour) : {}))
            ).comparison;
        expect([comparisonOn(1), comparisonOn(2)]).toEqual([
            "5° colder than today",
            null
        ]);
    });
});

test.each([
    ["11:59", 0, [false, false, false]],
    ["12:00", 0, [true, false, false]],
    ["23:59", 0, [true, true, false]],
    ["23:59", 1, [false, false, false]]
])("at %s, the periods of day %d are over: %j", (clock, offset, expected) => {
    const day = dayAt(inSeoul(clock), undefined, { offset });
    expect(day.periods.map((period) => isOver(period, day))).toEqual(expected);
});

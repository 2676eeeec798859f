import { planLines } from "@test/advice";
import { firstOutfitsOf, forEveryWeek } from "@test/generatedWeather";
import { OUTERS, effectiveOf, isWet, rounded, weightFor } from "@test/rules";

import { planOf } from "./plan";
import { itemsOf } from "./wardrobe";

const HOUR = 3_600_000;
const HAZARDS = ["heat", "cold", "wet", "gale"];

/** The hours of a date's outing that are not over, from the wall clock alone. */
const hoursOutOf = ({ date, outlook }, { now, settings: { leaveHour, homeHour } }) => {
    const wall = (time) => Date.parse(`${time.slice(0, 13)}:00Z`);
    const length = ((homeHour - leaveHour + 24) % 24) * HOUR;
    const own = Date.parse(date) + leaveHour * HOUR;
    const yesterdays = own - 24 * HOUR;
    const isStillOut =
        date === outlook.today && wall(outlook.present.time) < yesterdays + length;
    const start = isStillOut ? yesterdays : own;
    return outlook
        .hoursBetween(now - HOUR + 1, Infinity)
        .filter(({ time }) => start <= wall(time) && wall(time) < start + length);
};

const forEveryPlan = (check) =>
    forEveryWeek((week) => {
        for (const outfit of firstOutfitsOf(week))
            check({
                ...week,
                outfit,
                steps: planOf(outfit),
                hoursOut: hoursOutOf(outfit.day, week)
            });
    });

test("a plan is in order of time, looks ahead, and passes six steps only for hazards", () => {
    forEveryPlan(({ steps, now }) => {
        const starts = steps.map(({ from }) => Date.parse(from));
        expect(starts).toEqual([...starts].sort((first, second) => first - second));
        expect(starts.filter((at) => at + HOUR <= now)).toEqual([]);
        expect(steps.map(({ isNow }) => isNow)).toEqual(starts.map((at) => at <= now));
        if (steps.length > 6)
            expect(HAZARDS).toEqual(
                expect.arrayContaining(steps.map(({ kind }) => kind))
            );
    });
});

test("off is at an hour that needs no layer, on at one that needs some, open at one two steps lighter", () => {
    forEveryPlan(({ steps, outfit, outlook, settings }) => {
        const coversOnly = outfit.outer === "cardigan" && outfit.effTempC >= 20;
        for (const { kind, from, item } of steps.filter((step) =>
            /^(off|on|open)$/.test(step.kind)
        )) {
            const [hour] = outlook.hoursBetween(Date.parse(from), Infinity);
            const needsLayer = effectiveOf(hour, settings) < (coversOnly ? 23 : 20);
            expect(item).toBe(outfit.outer);
            if (kind === "open")
                expect(weightFor(hour, settings)).toBeLessThanOrEqual(
                    OUTERS.indexOf(item) - 2
                );
            else expect(needsLayer).toBe(kind === "on");
        }
    });
});

test("thunder, ice, a gale, or great heat or cold in the hours out is named in the plan", () => {
    const isIce = ({ code, precipType }) => precipType === "mix" && code >= 51;
    const NAMED = [
        [/thunder/i, (hour) => isWet(hour) && hour.code >= 95],
        [/\bice\b/i, (hour) => isWet(hour) && isIce(hour)],
        [/Very strong wind/, (hour) => hour.windKph > 40],
        [/Very hot|Dangerous heat/, (hour) => rounded(hour.feelsLikeC) >= 35],
        [/Dangerous heat/, (hour) => rounded(hour.feelsLikeC) >= 39],
        [/Very cold|Dangerous cold/, (hour) => rounded(hour.feelsLikeC) <= -15],
        [/Dangerous cold/, (hour) => rounded(hour.feelsLikeC) <= -28]
    ];
    forEveryPlan(({ outfit, hoursOut }) => {
        const plan = planLines(outfit).join("\n");
        for (const [words, test] of NAMED)
            if (hoursOut.some(test)) expect(plan).toMatch(words);
    });
});

test("each wet hour out lies within one wet step's times", () => {
    const endOf = ({ endsAt, until }) =>
        ({
            time: Date.parse(until),
            midnight: Date.parse(until) + HOUR,
            night: Infinity
        })[endsAt];
    forEveryPlan(({ steps, hoursOut }) => {
        for (const { at } of hoursOut.filter(isWet)) {
            const covers = (step) =>
                step.kind === "wet" && Date.parse(step.from) <= at && at < endOf(step);
            expect(steps.filter(covers).length).toBe(1);
        }
    });
});

test("a step for rain, snow or sun draws an item that is on the cards", () => {
    forEveryPlan(({ steps, outfit }) => {
        const drawings = steps
            .filter(({ kind }) => kind === "wet" || kind === "sun")
            .map(({ drawing }) => drawing);
        expect(itemsOf(outfit)).toEqual(expect.arrayContaining(drawings));
    });
});

import { firstTabsOf, forEveryWeek } from "@test/generatedWeather";

import { dayPlan } from "./plan";
import { itemsOf } from "./wardrobe";

const HOUR = 3_600_000;
const WET_KINDS = ["rain", "snow", "mix"];

const isWet = ({ precipProb, code }) =>
    precipProb === null ? code >= 51 : precipProb >= 40;
const startOf = (step) => Date.parse(step.from);
const covers = (step, hour) =>
    startOf(step) <= hour.at &&
    (["night", "midnight"].includes(step.until) || hour.at < Date.parse(step.until));

/** `hours` are those from 06:00 that are not over. */
const forEveryPlan = (check) =>
    forEveryWeek((week) => {
        for (const { day, outfit } of firstTabsOf(week)) {
            const hours = day.hours.filter(
                ({ time, at }) => time.slice(11) >= "06" && at + HOUR > week.now
            );
            check({ steps: dayPlan(day, outfit), hours, outfit, now: week.now });
        }
    });

test("a plan has one to five steps, in order, each at a waking hour that is not over", () => {
    forEveryPlan(({ steps, hours, now }) => {
        const starts = steps.map(startOf);
        expect(hours.length ? [1, 2, 3, 4, 5] : [0]).toContain(steps.length);
        expect(starts).toEqual([...starts].sort((first, second) => first - second));
        expect(hours.map(({ at }) => at)).toEqual(expect.arrayContaining(starts));
        expect(steps.map(({ isNow }) => isNow)).toEqual(starts.map((at) => at <= now));
    });
});

test("only wet steps repeat", () => {
    forEveryPlan(({ steps }) => {
        const kinds = steps
            .map(({ kind }) => kind)
            .filter((kind) => !WET_KINDS.includes(kind));
        expect(kinds).toEqual([...new Set(kinds)]);
    });
});

test("back on only follows off, and both are about the outer layer that is worn", () => {
    forEveryPlan(({ steps, outfit }) => {
        const layers = steps.filter(({ kind }) => kind === "off" || kind === "on");
        expect(["", "off", "off,on"]).toContain(layers.map(({ kind }) => kind).join());
        for (const { item } of layers) expect(item).toBe(outfit.outer);
        if (layers.length === 2) {
            expect(startOf(layers[1]) - startOf(layers[0])).toBeGreaterThanOrEqual(
                2 * HOUR
            );
        }
    });
});

test("each wet hour is in one wet step, and each wet step starts and ends wet", () => {
    forEveryPlan(({ steps, hours }) => {
        const wetSteps = steps.filter(({ kind }) => WET_KINDS.includes(kind));
        for (const hour of hours.filter(isWet)) {
            expect(wetSteps.filter((step) => covers(step, hour))).toHaveLength(1);
        }
        for (const step of wetSteps) {
            const covered = hours.filter((hour) => covers(step, hour));
            // A spell that goes on after midnight may pause for the day's last hour.
            const last = covered.slice(step.until === "night" ? -2 : -1);
            expect([isWet(covered[0]), last.some(isWet)]).toEqual([true, true]);
        }
    });
});

test("a wet tip starts and ends with a wet step", () => {
    forEveryPlan(({ steps, outfit: { tip } }) => {
        const wetSteps = steps.filter(({ kind }) => WET_KINDS.includes(kind));
        const isWetTip = ["thunder", "ice", "snow", "rain"].includes(tip.kind);
        // The plan leaves out the night, and a full one joins its last spells.
        if (!isWetTip || tip.spell.from.slice(11) < "06" || steps.length === 5) return;
        const times = ({ from, until }) => [from, until];
        expect(wetSteps.map(times)).toContainEqual(times(tip.spell));
    });
});

test("a dangerous hour always has its step", () => {
    forEveryPlan(({ steps, hours }) => {
        const has = (kind) => steps.some((step) => step.kind === kind);
        expect(has("heat")).toBe(hours.some(({ feelsLikeC }) => feelsLikeC >= 35));
        expect(has("cold")).toBe(hours.some(({ feelsLikeC }) => feelsLikeC <= -15));
    });
});

test("a step for rain, snow or sun draws an item that is on the cards", () => {
    forEveryPlan(({ steps, outfit }) => {
        const drawings = steps
            .filter(({ kind }) => [...WET_KINDS, "sunscreen"].includes(kind))
            .map(({ drawing }) => drawing);
        expect(itemsOf(outfit)).toEqual(expect.arrayContaining(drawings));
    });
});

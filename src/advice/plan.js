import { peak, round } from "@/utils/numbers";

import { carries } from "./accessories";
import {
    isDangerouslyCold,
    isDangerouslyHot,
    isWet,
    isWindy,
    needsSunscreen,
    worstPrecipitation
} from "./conditions";
import { isWaking } from "./days";
import { offAndOnSteps, warmerLayerSteps } from "./layerSteps";
import { firstSpell, lastingRunsOf, runsOf, spellOf, startOf } from "./spells";

const MAX_STEPS = 5;

const onceADay = (kind, drawing, runs, test, { outlook }) =>
    runs.length ? [{ ...firstSpell(runs, test, outlook), kind, drawing }] : [];

const dangerSteps = (hours, day) => [
    ...onceADay("heat", "water", runsOf(hours, isDangerouslyHot), isDangerouslyHot, day),
    ...onceADay("cold", "frost", runsOf(hours, isDangerouslyCold), isDangerouslyCold, day)
];

const sunscreenSteps = (hours, day) => {
    // Passing clouds are no reason to stop: one spell, from the first hour to the last.
    const sunny = hours.filter(needsSunscreen);
    const runs = sunny.length ? [sunny] : [];
    return onceADay("sunscreen", "sunscreen", runs, needsSunscreen, day);
};

const windSteps = (hours, day) => {
    const runs = runsOf(hours, isWindy).filter(
        (run) => lastingRunsOf(run, isWindy).length
    );
    return onceADay("wind", "wind", runs, isWindy, day);
};

const wetSteps = (hours, day, outfit, room) => {
    // Where spells outnumber the room, the last step takes in the rest: none is left out.
    const runs = runsOf(hours, isWet);
    if (runs.length > room) runs.push(runs.splice(room - 1).flat());

    const cover = carries(outfit, "raincoat") ? "raincoat" : "umbrella";
    return runs.map((run) => {
        const kind = worstPrecipitation(run);
        return {
            ...spellOf(run, isWet, day.outlook),
            kind,
            isAtTimes:
                runsOf(run, isWet).length > 1 ||
                run.some((hour) => hour.precipType !== kind),
            drawing: kind === "rain" ? cover : "boots"
        };
    });
};

const extremeSteps = (hours, { outlook }) => {
    const step = (kind, hour) => ({
        ...startOf(hour, outlook),
        kind,
        feelsLikeC: hour.feelsLikeC,
        drawing: "thermometer"
    });
    const coldest = peak(hours, (hour) => -hour.feelsLikeC);
    const warmest = peak(hours, (hour) => hour.feelsLikeC);
    return round(coldest.feelsLikeC) === round(warmest.feelsLikeC)
        ? [step("steady", hours[0])]
        : [step("coldest", coldest), step("warmest", warmest)];
};

/** What to do in the waking hours still ahead, in order, for someone in `outfit`. */
export const dayPlan = (day, outfit) => {
    const hours = day.hoursLeft.filter(isWaking);
    if (!hours.length) return [];

    const dangers = dangerSteps(hours, day);
    const steps = [
        ...wetSteps(hours, day, outfit, MAX_STEPS - dangers.length),
        ...dangers
    ];
    for (const find of [offAndOnSteps, warmerLayerSteps, sunscreenSteps, windSteps]) {
        const group = find(hours, day, outfit);
        if (steps.length + group.length <= MAX_STEPS) steps.push(...group);
    }
    return (steps.length ? steps : extremeSteps(hours, day)).sort(
        (first, second) => Date.parse(first.from) - Date.parse(second.from)
    );
};

import { peak } from "@/utils/numbers";

import { offAndOnSteps, openSteps, warmerSteps } from "./layerSteps";
import {
    hazardSteps,
    maybeSteps,
    outsideSteps,
    sunSteps,
    windSteps
} from "./weatherSteps";

const MAX_STEPS = 6;

// In order of keeping, after the hazards and the pair of off and on.
const LESSER_STEPS = [
    openSteps,
    warmerSteps,
    sunSteps,
    windSteps,
    maybeSteps,
    outsideSteps
];

/** What to do in a day's first outfit, in order of time. */
export const planOf = (outfit) => {
    const steps = hazardSteps(outfit);
    const offAndOn = offAndOnSteps(outfit);
    if (steps.length + offAndOn.length <= MAX_STEPS) steps.push(...offAndOn);
    const room = Math.max(0, MAX_STEPS - steps.length);
    steps.push(...LESSER_STEPS.flatMap((find) => find(outfit)).slice(0, room));
    return steps.sort(
        (first, second) => Date.parse(first.from) - Date.parse(second.from)
    );
};

/** What a plan with no step says instead. */
export const extremesOf = ({ hours }) => ({
    coldest: peak(hours, (hour) => -hour.feelsLikeC),
    warmest: peak(hours, (hour) => hour.feelsLikeC)
});

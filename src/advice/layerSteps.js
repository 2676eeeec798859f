import { effectiveTemp, isWet } from "./conditions";
import { coldestOut, outerAt } from "./oneChange";
import { lastingRunsOf, startOf } from "./spells";
import { ITEMS, outerWeight } from "./wardrobe";

const WARM_ENOUGH = 22;

/** Taking the outer layer off and, if the day cools again, putting it back on. */
export const offAndOnSteps = (hours, day, outfit) => {
    if (!outfit.outer) return [];
    const effOf = (hour) => effectiveTemp(hour, day.coldSensitivity);
    // A cardigan that is only there to cover short sleeves is needed a little longer.
    const coversTop = outfit.effTempC > ITEMS[outfit.outer].maxEff;
    const needsOuter = (hour) =>
        coversTop ? effOf(hour) < ITEMS[outfit.top].minEff : outerAt(hour, day) !== null;

    const warmRun = lastingRunsOf(
        hours,
        (hour) => !isWet(hour) && !needsOuter(hour)
    ).find((run) => run.some((hour) => effOf(hour) >= WARM_ENOUGH));
    if (!warmRun) return [];

    const step = (kind, hour, drawing) => ({
        ...startOf(hour, day.outlook),
        kind,
        item: outfit.outer,
        drawing
    });
    const cools = hours.find((hour) => hour.at > warmRun[0].at && needsOuter(hour));
    return [
        step("off", warmRun[0], outfit.top),
        ...(cools ? [step("on", cools, outfit.outer)] : [])
    ];
};

export const warmerLayerSteps = (hours, day, outfit) => {
    const needsMore = (hour) =>
        outerWeight(outerAt(hour, day)) > outerWeight(outfit.outer);
    const [run] = lastingRunsOf(hours, needsMore);
    if (!run) return [];
    // Named as the one change names it, so that the two agree. Where the clocks go back
    // at midnight, a run can be 23:00 twice and hold no hour that the one change counts.
    const coldest = coldestOut(run, day) ?? run[0];
    const item = outerAt(coldest, day);
    return [
        {
            ...startOf(run[0], day.outlook),
            kind: coldest === run[0] ? "warmer" : "warmerBy",
            by: coldest.time,
            item,
            drawing: item
        }
    ];
};

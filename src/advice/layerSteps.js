import { peak } from "@/utils/numbers";
import { HOUR, dateOf, hourOf } from "@/utils/time";

import { carries } from "./accessories";
import { pairsOf, startOf } from "./spells";
import { ITEMS, itemFor, itemsFor, outerWeight } from "./wardrobe";

const OPEN_BY_STEPS = 2;
const SOON_OFF = 2 * HOUR;
const NOTABLE_DROP = 4;
const LATE_HOUR = 23;

const weightNeeded = (hour, { day }) =>
    outerWeight(itemFor("outer", day.effTempOf(hour)));

const stepAt = (hour, outfit, fields) => ({
    ...startOf(hour, outfit.day.outlook),
    item: outfit.outer,
    drawing: outfit.outer,
    figure: { feelsLikeC: hour.feelsLikeC },
    ...fields
});

const isTooHeavyAt = (hour, outfit) =>
    outerWeight(outfit.outer) - weightNeeded(hour, outfit) >= OPEN_BY_STEPS;

/** When a layer that is opened at `opened` is needed whole again, if it is. */
const closingTime = (opened, outfit) =>
    outfit.hours.find(
        (hour) =>
            hour.at > opened.at && weightNeeded(hour, outfit) >= outerWeight(outfit.outer)
    )?.time;

const needsLayer = (hour, outfit) =>
    // A cardigan that is only there to cover short sleeves is needed a little longer.
    outfit.effTempC > ITEMS[outfit.outer].maxEff
        ? outfit.day.effTempOf(hour) < ITEMS.shortSleeve.minEff
        : weightNeeded(hour, outfit) > 0;

const offHourOf = (outfit) =>
    pairsOf(outfit.hours, (hour) => !needsLayer(hour, outfit))[0]?.[0];

/** Taking the outer layer off, unless it starts out carried, and putting it on. */
export const offAndOnSteps = (outfit) => {
    const off = outfit.outer && offHourOf(outfit);
    if (!off) return [];
    const isCarried = off === outfit.hours[0];
    const steps = isCarried
        ? []
        : [stepAt(off, outfit, { kind: "off", drawing: outfit.top })];

    const needs = (hour) => hour.at > off.at && needsLayer(hour, outfit);
    const on = pairsOf(outfit.hours, needs)[0]?.[0] ?? outfit.hours.slice(-1).find(needs);
    if (!on) return steps;
    const isOpen = isTooHeavyAt(on, outfit);
    const closesAt = isOpen ? closingTime(on, outfit) : undefined;
    return [...steps, stepAt(on, outfit, { kind: "on", isCarried, isOpen, closesAt })];
};

export const openSteps = (outfit) => {
    if (outerWeight(outfit.outer) < outerWeight("coat")) return [];
    const open = pairsOf(outfit.hours, (hour) => isTooHeavyAt(hour, outfit))[0]?.[0];
    if (!open || offHourOf(outfit)?.at <= open.at + SOON_OFF) return [];
    const closesAt = closingTime(open, outfit);
    return [stepAt(open, outfit, { kind: "open", closesAt })];
};

/** A heavier outer layer than the outfit's, for a cold spell later on. */
export const warmerSteps = (outfit) => {
    const { day, hours, outer, effTempC } = outfit;
    const isColder = (hour) =>
        weightNeeded(hour, outfit) > outerWeight(outer) &&
        day.effTempOf(hour) <= effTempC - NOTABLE_DROP;
    // Cold from 23:00 is no reason to change, but for someone who is out past midnight.
    const isTooLate = ({ time }) =>
        hourOf(time) >= LATE_HOUR && dateOf(time) === dateOf(hours.at(-1).time);
    const pairs = pairsOf(hours, isColder).filter(([first]) => !isTooLate(first));
    if (!pairs.length) return [];

    const milderOfEach = pairs.map((pair) => peak(pair, day.effTempOf));
    const coldest = peak(milderOfEach, (hour) => -day.effTempOf(hour));
    const item = itemFor("outer", day.effTempOf(coldest));
    return [
        stepAt(pairs[0][0], outfit, {
            kind: "warmer",
            item,
            drawing: item,
            extras: itemsFor("accessory", day.effTempOf(coldest)).filter(
                (id) => !carries(outfit, id)
            ),
            isInstead: Boolean(outer),
            figure: { downToC: coldest.feelsLikeC }
        })
    ];
};

import { mean, peak, round } from "@/utils/numbers";
import { dateOf, hourOf } from "@/utils/time";

import { accessoriesFor } from "./accessories";
import { dressedFor, effectiveTemp } from "./conditions";
import { dayOf } from "./dayOverview";
import { isWaking } from "./days";
import { bandTip, weatherTip } from "./tips";
import { clothesFor, itemFor, outerWeight, topTowards } from "./wardrobe";

// A `day` is what `dayOf` makes.

const LEAVING_HOUR = 7;

const effOf = (weather, day) => effectiveTemp(weather, day.coldSensitivity);
const isAhead = (day) => (hour) => hour.at >= day.outlook.present.at;

/** Why the clothes suit another temperature than the feels-like, if they do. */
const adjustmentOf = (weather, day) => {
    if (day.coldSensitivity > 0) return "feelsCold";
    if (day.coldSensitivity < 0) return "runsWarm";
    const [dressed, calm] = [effOf(weather, day), round(weather.feelsLikeC)];
    const differs = (slot) => itemFor(slot, dressed) !== itemFor(slot, calm);
    return differs("outer") || differs("top") ? "windy" : null;
};

/** The hour or period that the clothes are explained by. */
const basisOf = (weather, day) => ({
    feelsLikeC: weather.feelsLikeC,
    dressedForC: dressedFor(weather, day.coldSensitivity),
    time: weather.time ?? null,
    period: weather.name ?? null,
    adjustment: adjustmentOf(weather, day)
});

/** Clothes for `weather` (an hour or a period), and accessories for `hours`. */
const dress = (weather, hours, day) => {
    const basis = basisOf(weather, day);
    const effTempC = round(basis.dressedForC);
    return {
        ...clothesFor(effTempC),
        ...accessoriesFor(hours, basis.dressedForC, day.seasons, isAhead(day)),
        effTempC,
        basis
    };
};

const withTip = (outfit, hours, day, lesserTip = null) => {
    const left = hours.filter(isAhead(day));
    const tip = left.length
        ? (weatherTip(outfit, left, day) ?? lesserTip ?? bandTip(outfit))
        : { kind: "over", key: `over.${outfit.basis.period ?? "hour"}` };
    return { ...outfit, tip };
};

export const nowOutfit = (day) => {
    const outfit = dress(day.outlook.present, day.hoursLeft, day);
    return { ...withTip(outfit, day.hoursLeft, day), kind: "now" };
};

/** Today's strip runs into tomorrow, so an hour brings its own day. */
export const hourOutfit = (outlook, hour, settings) => {
    const day = dayOf(outlook, dateOf(hour.time), settings);
    return { ...withTip(dress(hour, [hour], day), [hour], day), kind: "hour" };
};

const bringTip = (outfit, period, day) => {
    const later = day.periods
        .filter(({ from }) => from > period.from)
        .map((each) => ({ period: each.name, item: itemFor("outer", effOf(each, day)) }));
    const heaviest = peak(later, ({ item }) => outerWeight(item));
    if (!heaviest || outerWeight(heaviest.item) <= outerWeight(outfit.outer)) return null;
    return { kind: "bring", key: `bring.${heaviest.period}.${heaviest.item}` };
};

/** Null when the forecast has no hour of that period. */
export const periodOutfit = (day, name) => {
    const period = day.periods.find((each) => each.name === name);
    if (!period) return null;
    const outfit = dress(period, period.hours, day);
    const bring = bringTip(outfit, period, day);
    return { ...withTip(outfit, period.hours, day, bring), kind: "period" };
};

/** Layers that serve the whole day. Null when the forecast has none of its periods. */
export const allDayOutfit = (day) => {
    if (!day.periods.length) return null;
    const leaving = day.hours.filter(({ time }) => hourOf(time) === LEAVING_HOUR);
    const coldest = peak([...leaving, ...day.periods], (each) => -effOf(each, day));
    const warmest = peak(day.periods, (period) => effOf(period, day));
    const periodTemps = day.periods.map((period) => effOf(period, day));

    const hours = day.hoursLeft.filter(isWaking);
    const base = dress(coldest, hours, day);
    const top = topTowards(base.top, itemFor("top", effOf(warmest, day)));
    const needsCover = base.top === "longSleeve" && top === "shortSleeve";
    const outer = base.outer ?? (needsCover ? "cardigan" : null);
    const outfit = {
        ...base,
        outer,
        top,
        bottom: itemFor("bottom", round(mean(periodTemps))),
        // The coldest hour explains an outer layer, but not a top that is lighter.
        basis: outer || top === base.top ? base.basis : basisOf(warmest, day)
    };
    return { ...withTip(outfit, hours, day), kind: "day" };
};

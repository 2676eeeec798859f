import { peak, round } from "@/utils/numbers";
import { dateOf } from "@/utils/time";

import { accessoriesFor } from "./accessories";
import { meansOf, partsOf } from "./calendar";
import { dressedFor, isGale } from "./conditions";
import { dayOf } from "./day";
import { allDaySpan, nowSpan } from "./spans";
import { applySwaps } from "./swaps";
import { clothesFor, itemFor, topTowards } from "./wardrobe";

/** Why the clothes suit another temperature than the feels-like, if they do. */
const adjustmentOf = (weather, { wearer, effTempOf }) => {
    if (wearer.coldSensitivity > 0) return "feelsCold";
    if (wearer.coldSensitivity < 0) return "runsWarm";
    const [dressed, calm] = [effTempOf(weather), round(weather.feelsLikeC)];
    const differs = (slot) => itemFor(slot, dressed) !== itemFor(slot, calm);
    return differs("outer") || differs("top") ? "windy" : null;
};

/** The hour or part of the day that explains the clothes. */
const basisOf = (weather, day) => ({
    weather,
    dressedForC: dressedFor(weather, day.wearer.coldSensitivity),
    adjustment: adjustmentOf(weather, day)
});

const bannersFor = (span, { seasons }) =>
    seasons.map((season) => ({
        season,
        ids: season.items.filter((id) => id !== "umbrella" || !span.some(isGale))
    }));

/**
 * Clothes for `weather` (an hour or a part of the day) and accessories for `span`. An
 * outfit's `hours` are those that its tip and its plan speak of.
 */
const dress = (kind, day, weather, span, layers) => {
    const effTempC = day.effTempOf(weather);
    const outfit = {
        kind,
        day,
        effTempC,
        hours: span.filter(({ at }) => at >= day.outlook.present.at),
        basis: basisOf(weather, day),
        ...clothesFor(effTempC),
        accessories: accessoriesFor(span, effTempC, day.outlook),
        banners: bannersFor(span, day),
        ...layers
    };
    return applySwaps(outfit, day.wearer.swaps);
};

export const nowOutfit = (day) => dress("now", day, day.outlook.present, nowSpan(day));

/** Today's strip runs into tomorrow, so an hour brings its own day. */
export const hourOutfit = ({ outlook, wearer }, hour) =>
    dress("hour", dayOf(outlook, dateOf(hour.time), wearer), hour, [hour]);

/** Null when the forecast has no hour of that period. */
export const periodOutfit = (day, name) => {
    const period = day.periods.find((each) => each.name === name);
    if (!period) return null;
    const left = period.hours.filter((hour) => day.hoursLeft.includes(hour));
    return dress("period", day, period, left.length ? left : period.hours);
};

const allDayOutfit = (day) => {
    const { hoursOut, effTempOf } = day;
    if (!hoursOut.length) return null;
    const parts = partsOf(hoursOut);
    // The first hour counts by itself: nobody should be cold at the door.
    const coldest = peak([hoursOut[0], ...parts], (each) => -effTempOf(each));
    const warmest = peak(parts, effTempOf);

    const base = clothesFor(effTempOf(coldest));
    const top = topTowards(base.top, itemFor("top", effTempOf(warmest)));
    const needsCover = base.top === "longSleeve" && top === "shortSleeve";
    const outer = base.outer ?? (needsCover ? "cardigan" : null);
    return dress("day", day, coldest, allDaySpan(day), {
        outer,
        top,
        bottom: itemFor("bottom", effTempOf(meansOf(hoursOut))),
        hours: hoursOut,
        // The coldest hour explains an outer layer, but not a top that is lighter.
        basis: basisOf(outer || top === base.top ? coldest : warmest, day)
    });
};

/** The one outfit that every surface shows for a day. Null with no forecast for it. */
export const firstOutfit = (day) => (day.showsNow ? nowOutfit(day) : allDayOutfit(day));

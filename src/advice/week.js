import { highest, round } from "@/utils/numbers";
import { hourOf } from "@/utils/time";

import { column, forecastDates, rangeOf } from "./calendar";
import { dayOf } from "./day";
import { firstOutfit } from "./outfits";
import { fallsOf, isWet } from "./precipitation";
import { skyOfDay } from "./sky";
import { firstSpan } from "./spans";
import { isInYesterdaysOuting } from "./wearer";

const NOTABLE_FEEL = 3;
const NIGHT_ENDS = 7;

const feelsRangeOf = ({ outing }) => {
    const [feels, air] = ["feelsLikeC", "tempC"].map((field) => rangeOf(outing, field));
    // Rounded finely, so that 10.1 against 7.1 is not a hair under 3.
    const isFar = (end) =>
        round(Math.abs(feels[end] - air[end]) * 1000) >= NOTABLE_FEEL * 1000;
    return isFar(0) || isFar(1) ? feels : null;
};

/** The wet hours ahead that the row's icon and items leave out. */
const wetNoteOf = (span, { hoursLeft, outing, wearer }) => {
    const hours = hoursLeft.filter((hour) => isWet(hour) && !span.includes(hour));
    if (!hours.length) return null;
    const isAtNight = ({ time }) =>
        hourOf(time) < NIGHT_ENDS || isInYesterdaysOuting(time, wearer);
    const isInNextShift = hours.some((hour) => outing.includes(hour));
    const when = hours.every(isAtNight)
        ? "overnight"
        : isInNextShift
          ? "later"
          : "outside";
    return { hours, falls: fallsOf(hours), when };
};

const rowOf = (day) => {
    const span = firstSpan(day);
    const [minC, maxC] = rangeOf(day.hours, "tempC");
    return {
        day,
        date: day.date,
        span,
        minC,
        maxC,
        feelsRange: feelsRangeOf(day),
        sky: skyOfDay(day),
        precipProb: highest(column(span, "precipProb")),
        isWet: span.some(isWet),
        wetNote: wetNoteOf(span, day),
        outfit: firstOutfit(day)
    };
};

export const weekRows = (outlook, wearer) =>
    forecastDates(outlook.today).map((date) => rowOf(dayOf(outlook, date, wearer)));

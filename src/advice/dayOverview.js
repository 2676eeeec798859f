import { highest, peak, round } from "@/utils/numbers";
import { addDays, hourOf } from "@/utils/time";

import { EVENING, column, meansOf, partOf, rangeOf } from "./calendar";
import { rateUv } from "./conditions";
import { outingOn } from "./day";
import { skyOfDay, skyOfHour } from "./sky";

const NOTABLE_SWING = 8;
const NOTABLE_CHANGE = 2;

export const isOver = (period, { isToday, outlook }) =>
    isToday && hourOf(outlook.present.time) > period.to;

/** The coldest and the warmest period in order of time, if they are far apart. */
export const swingOf = ({ isToday, outlook, periods }) => {
    if (!periods.length || (isToday && partOf(outlook.present) === EVENING)) return null;
    const warmest = peak(periods, (period) => period.feelsLikeC);
    const coldest = peak(periods, (period) => -period.feelsLikeC);
    if (round(warmest.feelsLikeC) - round(coldest.feelsLikeC) < NOTABLE_SWING)
        return null;
    return coldest.from < warmest.from ? [coldest, warmest] : [warmest, coldest];
};

const changeBetween = (before, after) => {
    if (before === null || after === null) return null;
    const degrees = Math.abs(after - before);
    // Rounded finely, so that 4.1 against 2.1 is not a hair under 2.
    if (round(degrees * 1000) < NOTABLE_CHANGE * 1000) return { trend: "same", degrees };
    return { trend: after > before ? "warmer" : "colder", degrees };
};

export const headerOfNow = ({ outlook: { present, hoursOn }, date, hours }) => {
    const yesterday = hoursOn(addDays(date, -1)).find(
        ({ time }) => hourOf(time) === hourOf(present.time)
    );
    return {
        present,
        airRange: rangeOf(hours, "tempC"),
        sky: skyOfHour(present),
        uv: rateUv(present.uv),
        change: changeBetween(yesterday?.feelsLikeC ?? null, present.feelsLikeC)
    };
};

export const headerOfDay = (day) => {
    const { outlook, date, wearer, hours, outing } = day;
    const isTomorrow = date === addDays(outlook.today, 1);
    const before = isTomorrow ? outingOn(outlook, outlook.today, wearer) : [];
    return {
        airRange: rangeOf(hours, "tempC"),
        feelsRange: rangeOf(outing, "feelsLikeC"),
        sky: skyOfDay(day),
        uv: rateUv(highest(column(hours, "uv"))),
        change: changeBetween(meansOf(before).feelsLikeC, meansOf(outing).feelsLikeC)
    };
};

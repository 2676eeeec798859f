import { highest, lowest, mean, peak, round } from "@/utils/numbers";
import { addDays, hourOf } from "@/utils/time";

import { rateUv } from "./conditions";
import { EVENING, column, isWaking, periodsOf, summarizeDay } from "./days";
import { seasonsOn } from "./seasons";
import { skyOfDay, skyOfHour } from "./sky";

const NOTABLE_SWING = 8;
const NOTABLE_CHANGE = 2;

/** One local day of an outlook, for one person. */
export const dayOf = (outlook, date, settings) => {
    const hours = outlook.hoursOn(date);
    return {
        outlook,
        date,
        hours,
        hoursLeft: outlook.hoursLeftOn(date),
        periods: periodsOf(hours),
        seasons: seasonsOn(date, settings),
        coldSensitivity: settings.coldSensitivity
    };
};

export const isEveningAt = (localTime) => hourOf(localTime) >= EVENING.from;

export const isOver = (period, { date, outlook }) =>
    date === outlook.today && hourOf(outlook.present.time) > period.to;

export const swingOf = ({ date, outlook, periods }) => {
    if (!periods.length) return null;
    if (date === outlook.today && isEveningAt(outlook.present.time)) return null;
    const warmest = peak(periods, (period) => period.feelsLikeC);
    const coldest = peak(periods, (period) => -period.feelsLikeC);
    const degrees = round(warmest.feelsLikeC) - round(coldest.feelsLikeC);
    if (degrees < NOTABLE_SWING) return null;

    const isRising = coldest.from < warmest.from;
    const [earlier, later] = isRising ? [coldest, warmest] : [warmest, coldest];
    return { degrees, isRising, earlier: earlier.name, later: later.name };
};

const changeBetween = (before, after) => {
    if (before === null || after === null) return null;
    const degrees = Math.abs(after - before);
    // Rounded finely, so that 4.1 against 2.1 is not a hair under 2.
    if (round(degrees * 1000) < NOTABLE_CHANGE * 1000) return { trend: "same", degrees };
    return { trend: after > before ? "warmer" : "colder", degrees };
};

export const headerOfNow = ({ present, today, hoursOn }) => {
    const yesterday = hoursOn(addDays(today, -1)).find(
        ({ time }) => hourOf(time) === hourOf(present.time)
    );
    return {
        tempC: present.tempC,
        feelsLikeC: present.feelsLikeC,
        sky: skyOfHour(present),
        uv: rateUv(present.uv),
        change: changeBetween(yesterday?.feelsLikeC ?? null, present.feelsLikeC)
    };
};

export const headerOfDay = (outlook, date) => {
    const wakingFeels = (day) =>
        column(outlook.hoursOn(day).filter(isWaking), "feelsLikeC");
    const hours = outlook.hoursOn(date);
    const { minC, maxC, uvMax } = summarizeDay(date, hours);
    const feels = wakingFeels(date);
    const isTomorrow = date === addDays(outlook.today, 1);
    return {
        tempC: maxC,
        minC,
        feelsFromC: lowest(feels),
        feelsToC: highest(feels),
        sky: skyOfDay(outlook, date),
        uv: rateUv(uvMax),
        change: isTomorrow
            ? changeBetween(mean(wakingFeels(outlook.today)), mean(feels))
            : null
    };
};

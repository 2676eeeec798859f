import { hourOf } from "@/utils/time";

import { EVENING } from "./days";
import { SEASONS } from "./seasons";

// By then people are dressed and out, and want to know about the present.
const ALL_DAY_HOURS = 5;

/** All that the advice knows of a person. */
export const wearerOf = (settings) => ({
    coldSensitivity: settings.coldSensitivity,
    leaveHour: settings.leaveHour,
    homeHour: settings.homeHour,
    swaps: settings.swaps,
    seasons: SEASONS.filter(({ toggle }) => settings[toggle]).map(({ id }) => id),
    seasonsEverywhere: settings.seasonsEverywhere
});

export const isHomeNextDay = ({ leaveHour, homeHour }) => homeHour < leaveHour;

export const isInYesterdaysOuting = (localTime, wearer) =>
    isHomeNextDay(wearer) && hourOf(localTime) < wearer.homeHour;

/** Whether Today's first outfit has turned from All day into Now. */
export const showsNow = (localTime, wearer) => {
    const { leaveHour, homeHour } = wearer;
    const length = (homeHour - leaveHour + 24) % 24;
    const hour = hourOf(localTime) + (isInYesterdaysOuting(localTime, wearer) ? 24 : 0);
    return hour - leaveHour >= Math.min(ALL_DAY_HOURS, length);
};

/** The day that the app opens on at a place's `localTime`: "today" or "tomorrow". */
export const openingDay = (localTime, wearer) =>
    hourOf(localTime) >= EVENING.from &&
    showsNow(localTime, wearer) &&
    !isInYesterdaysOuting(localTime, wearer)
        ? "tomorrow"
        : "today";

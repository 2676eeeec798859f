import { hourOf } from "@/utils/time";

import { EVENING } from "./calendar";
import { dressedFor } from "./conditions";
import { SEASONS } from "./seasons";
import { ITEMS } from "./wardrobe";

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

export const MAX_SENSITIVITY = 2;

export const nudgeSensitivity = (coldSensitivity, step) =>
    Math.max(-MAX_SENSITIVITY, Math.min(MAX_SENSITIVITY, coldSensitivity + step));

/** The highest feels-like at which someone gets a coat on a calm day. */
export const feelsLikeForCoat = (coldSensitivity) =>
    ITEMS.coat.maxEff - dressedFor({ feelsLikeC: 0 }, coldSensitivity);

export const isHomeNextDay = ({ leaveHour, homeHour }) => homeHour < leaveHour;

export const isInYesterdaysOuting = (localTime, wearer) =>
    isHomeNextDay(wearer) && hourOf(localTime) < wearer.homeHour;

const hoursSinceLeaving = (hour, { leaveHour }) => (hour - leaveHour + 24) % 24;

export const isOutAt = (localTime, wearer) =>
    hoursSinceLeaving(hourOf(localTime), wearer) <
    hoursSinceLeaving(wearer.homeHour, wearer);

/** Whether Today's first outfit has turned from All day into Now. */
export const showsNow = (localTime, wearer) => {
    const length = hoursSinceLeaving(wearer.homeHour, wearer);
    const hour = hourOf(localTime) + (isInYesterdaysOuting(localTime, wearer) ? 24 : 0);
    return hour - wearer.leaveHour >= Math.min(ALL_DAY_HOURS, length);
};

/** The day that the app opens on at a place's `localTime`: "today" or "tomorrow". */
export const openingDay = (localTime, wearer) =>
    hourOf(localTime) >= EVENING.from &&
    showsNow(localTime, wearer) &&
    !isInYesterdaysOuting(localTime, wearer)
        ? "tomorrow"
        : "today";

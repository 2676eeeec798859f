import { HOUR, dateOf, toLocalTime } from "@/utils/time";

import { groupByDate } from "./calendar";
import { isWet } from "./precipitation";

export const STALE_AFTER = 6 * HOUR;

// Parsing every stamp is the costly part, and it holds for the snapshot's whole life.
const calendars = new WeakMap();
const calendarOf = (snapshot) => {
    if (!calendars.has(snapshot)) {
        const hours = snapshot.hourly.map((hour) => ({
            ...hour,
            at: Date.parse(hour.time)
        }));
        calendars.set(snapshot, { hours, days: groupByDate(hours) });
    }
    return calendars.get(snapshot);
};

const ageOf = (snapshot, now) => now - Date.parse(snapshot.fetchedAt);

export const isStale = (snapshot, now) => ageOf(snapshot, now) > STALE_AFTER;

const standIn = (current, forecast) => {
    const present = { ...current, ...forecast };
    const fields = ["tempC", "feelsLikeC", "uv", "windKph", "isDay"];
    // A reading tells of the minutes before it: a dry one must not hide this hour's rain.
    const hidesRain = isWet(present) && !isWet(current);
    if (!hidesRain) fields.push("precipProb", "precipType", "code");
    for (const field of fields) present[field] = current[field] ?? present[field];
    return present;
};

/**
 * Which hour holds `now`, and whether the snapshot's own reading was taken in it.
 * Null when the snapshot does not cover `now`.
 */
export const locatePresent = (snapshot, now) => {
    const { hours } = calendarOf(snapshot);
    const latest = hours.findLast((hour) => hour.at <= now);
    if (!latest || now >= hours.at(-1).at + HOUR) return null;

    const age = ageOf(snapshot, now);
    const at = now - ((now - latest.at) % HOUR);
    const hasReading = age >= 0 && age <= now - at;
    return hasReading || at === latest.at ? { at, hasReading } : null;
};

/**
 * A snapshot as seen from one moment: what all advice starts from. `present` is the
 * weather now, and takes the present hour's place in `hoursOn(date)`.
 */
export const outlookFrom = (snapshot, { at, hasReading }) => {
    const { days, hours } = calendarOf(snapshot);
    const time = toLocalTime(at, snapshot.timezone);
    const today = dateOf(time);
    const forecastToday = days.get(today) ?? [];
    const forecast = forecastToday.find((hour) => hour.at === at) ?? { time, at };
    const present = hasReading ? standIn(snapshot.current, forecast) : forecast;

    const [todayHours, allHours] = [forecastToday, hours].map((own) => [
        ...own.filter((hour) => hour.at < at),
        present,
        ...own.filter((hour) => hour.at > at)
    ]);
    const hoursOn = (date) => (date === today ? todayHours : (days.get(date) ?? []));
    return {
        timezone: snapshot.timezone,
        spot:
            snapshot.source === "sample"
                ? null
                : { lat: snapshot.lat, lon: snapshot.lon },
        today,
        present,
        hoursOn,
        /** From the instant `from` up to, and not including, `until`. */
        hoursBetween: (from, until) =>
            allHours.filter((hour) => from <= hour.at && hour.at < until),
        hoursLeftOn: (date) => hoursOn(date).filter((hour) => hour.at >= at)
    };
};

export const outlookAt = (snapshot, now) => {
    const present = locatePresent(snapshot, now);
    return present && outlookFrom(snapshot, present);
};

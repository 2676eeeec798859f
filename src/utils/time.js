import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** In a zone's place: the phone's own clock, as `Date` reads it. */
export const OWN_CLOCK = Symbol("the phone's own clock");

export const isKnownZone = (zone) => typeof zone === "string" && !!moment.tz.zone(zone);

/** Some zone that is `minutesWest` of UTC at `instant`. */
export const zoneWithOffset = (minutesWest, instant) =>
    moment.tz
        .names()
        .find((name) => moment.tz.zone(name).utcOffset(instant) === minutesWest) ?? "UTC";

export const twoDigits = (number) => String(number).padStart(2, "0");

/**
 * An instant as a zone's wall clock reads it: "2026-06-12T08:00+12:00". This runs for
 * every hour of a forecast, where a moment each would be slow without a JIT.
 */
export const toLocalTime = (instant, zone) => {
    const offset =
        zone === OWN_CLOCK
            ? -new Date(instant).getTimezoneOffset()
            : -moment.tz.zone(zone).utcOffset(instant);
    const wall = new Date(instant + offset * MINUTE).toISOString().slice(0, 16);
    const size = Math.abs(offset);
    const sign = offset < 0 ? "-" : "+";
    return `${wall}${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
};

export const dateOf = (localTime) => localTime.slice(0, 10);
export const clockOf = (localTime) => localTime.slice(11, 16);
export const hourOf = (localTime) => Number(localTime.slice(11, 13));
export const minuteOf = (localTime) => Number(localTime.slice(14, 16));
export const monthOf = (date) => Number(date.slice(5, 7));

/** The instant at which a zone's clocks read `clock` ("07:00") on `date`. */
export const instantAt = (date, clock, zone) => {
    const wall = `${date} ${clock}`;
    return (zone === OWN_CLOCK ? moment(wall) : moment.tz(wall, zone)).valueOf();
};

export const addDays = (date, days) =>
    dateOf(new Date(Date.parse(date) + days * DAY).toISOString());

export const delay = (duration) =>
    new Promise((resolve) => setTimeout(resolve, duration));

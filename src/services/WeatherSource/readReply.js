import { safeParse } from "valibot";

import ServiceError from "@/services/ServiceError";
import { HOUR, MINUTE, SECOND, isKnownZone, minuteOf, toLocalTime } from "@/utils/time";

import hourPoint from "./hourPoint";
import makeSnapshot from "./makeSnapshot";
import { replySchema } from "./replySchema";

const readingsOf = (atStamp, overHour) => ({
    tempC: atStamp("temperature_2m"),
    feelsLikeC: atStamp("apparent_temperature"),
    windKph: atStamp("wind_speed_10m"),
    isDay: atStamp("is_day"),
    uv: overHour("uv_index"),
    precipProb: overHour("precipitation_probability"),
    code: overHour("weather_code")
});

// Asked in GMT, a zone like India's gets stamps at half past its own hours.
const pastTheHour = ([stamp = 0], timezone, now) => {
    const latest = now - ((now - stamp * SECOND) % HOUR);
    return minuteOf(toLocalTime(latest, timezone)) * MINUTE;
};

const rowsOf = (hourly, shift) =>
    hourly.time.map((stamp, index) => {
        const inRow = (row) => (name) => hourly[name]?.[row] ?? null;
        // Chance, code and UV cover the hour that ends at their stamp: the next row's.
        const isFollowed = (hourly.time[index + 1] - stamp) * SECOND === HOUR;
        return {
            at: stamp * SECOND - shift,
            ...readingsOf(inRow(index), isFollowed ? inRow(index + 1) : () => null)
        };
    });

const currentOf = (current, row, now) => {
    const isRecent = current && Math.abs(now - current.time * SECOND) < HOUR;
    const read = (name) => (isRecent ? current[name] : null);
    const own = readingsOf(read, read);
    const filled = Object.entries(own).map(([field, value]) => [
        field,
        value ?? row?.[field] ?? null
    ]);
    return Object.fromEntries(filled);
};

/** A WeatherSnapshot from the body of the provider's reply to a request for `place`. */
export default function readReply(body, { lat, lon, timezone: askedZone }, now) {
    const { success, output: reply } = safeParse(replySchema, body, { abortEarly: true });
    const timezone = success && (askedZone ?? reply.timezone);
    if (!isKnownZone(timezone)) throw new ServiceError("unreadable");

    const rows = rowsOf(reply.hourly, pastTheHour(reply.hourly.time, timezone, now));
    const usable = rows.filter((row) => row.tempC !== null);
    if (!usable.length) throw new ServiceError("unreadable");
    if (now < rows[0].at || now >= rows.at(-1).at + HOUR) throw new ServiceError("clock");

    const presentRow = rows.find(({ at }) => at <= now && now < at + HOUR);
    const current = currentOf(reply.current, presentRow, now);
    if (current.tempC === null) throw new ServiceError("unreadable");

    const pointAt = (at, readings) => hourPoint(toLocalTime(at, timezone), readings);
    return makeSnapshot(
        {
            source: "provider",
            attribution: "Weather data by Open-Meteo.com",
            lat,
            lon,
            timezone,
            current: pointAt(presentRow?.at ?? now, current),
            hourly: usable.map((row) => pointAt(row.at, row))
        },
        now
    );
}

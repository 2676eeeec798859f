import { forecastDates, groupByDate, summarizeDay } from "@/advice/calendar";
import { locatePresent } from "@/advice/outlook";
import ServiceError from "@/services/ServiceError";
import { dateOf, toLocalTime } from "@/utils/time";

/** Completes a WeatherSnapshot. One that does not cover the present is a failure. */
export default function makeSnapshot(fields, now) {
    const days = groupByDate(fields.hourly);
    const snapshot = {
        ...fields,
        fetchedAt: new Date(now).toISOString(),
        daily: forecastDates(dateOf(toLocalTime(now, fields.timezone))).map((date) =>
            summarizeDay(date, days.get(date) ?? [])
        )
    };
    if (!locatePresent(snapshot, now)) throw new ServiceError("unreadable");
    return snapshot;
}

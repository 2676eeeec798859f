import { lruMemoize } from "@reduxjs/toolkit";
import moment from "moment";

import { addDays, clockOf, dateOf, hourOf, toLocalTime } from "@/utils/time";

// English has two orders of day and month; its formats.json holds the day-first one.
const MONTH_FIRST = { dayMonth: "MMM D", date: "ddd, MMM D", fullDate: "MMMM D, YYYY" };

/** Words for local times ("2026-06-12T08:00+12:00") and dates ("2026-06-12"). */
export default function timeWords(t, { locale, uses24Hours, isMonthFirst, phoneZone }) {
    const ownPatterns = isMonthFirst && locale === "en" ? MONTH_FIRST : {};
    // A wall-clock reading is formatted as if in UTC, where no zone can shift it.
    const format = lruMemoize(
        (wall, pattern) =>
            moment
                .utc(Date.parse(`${wall}Z`))
                .locale(locale)
                .format(ownPatterns[pattern] ?? t(`format.${pattern}`)),
        { maxSize: 100 }
    );
    const formatClock = (clock, pattern) => format(`2000-01-01T${clock}`, pattern);
    const date = (day, pattern = "date") => format(`${day}T00:00`, pattern);

    const clock = (hhmm) => formatClock(hhmm, uses24Hours ? "time24" : "time12");
    const time = (localTime) => clock(clockOf(localTime));
    const nearDay = (day, today) =>
        ({ [today]: "today", [addDays(today, 1)]: "tomorrow" })[day];

    return {
        clock,
        time,
        date,
        /** As short as it can be, for a narrow column. */
        shortClock: (hhmm) =>
            !uses24Hours && hhmm.endsWith(":00")
                ? formatClock(hhmm, "hour12")
                : clock(hhmm),
        /** Spanish needs "la 1:00" but "las 2:00". */
        timeInSentence: (localTime) =>
            t("timeInSentence", {
                time: time(localTime),
                count: uses24Hours ? hourOf(localTime) : hourOf(localTime) % 12
            }),
        dayName: (day, today) =>
            nearDay(day, today) ? t(`day.${nearDay(day, today)}`) : date(day, "weekday"),
        dayInSentence: (day, today) =>
            t(`dayInSentence.${nearDay(day, today) ?? "other"}`, {
                weekday: date(day, "weekday")
            }),
        phoneDate: (instant) => date(dateOf(toLocalTime(instant, phoneZone)), "fullDate"),
        /** On the phone's clock, with the day when it is not that of `now`. */
        phoneTime: (instant, now) => {
            const [then, present] = [instant, now].map((at) =>
                toLocalTime(at, phoneZone)
            );
            return dateOf(then) === dateOf(present)
                ? time(then)
                : t("dayAndTime", { day: date(dateOf(then)), time: time(then) });
        }
    };
}

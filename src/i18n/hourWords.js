import { clockOf, dateOf } from "@/utils/time";

/** The head of a strip cell. The weekday marks where the day changes. */
export const hourLabel = (words, { hour, isNow, startsDay }) => {
    if (isNow) return words.t("weather.nowShort");
    return startsDay
        ? words.date(dateOf(hour.time), "weekdayShort")
        : words.shortClock(clockOf(hour.time));
};

export const spokenHour = (words, { hour, isNow, startsDay, uv }) =>
    words.series([
        startsDay && words.date(dateOf(hour.time), "weekday"),
        isNow ? words.t("period.now") : words.time(hour.time),
        words.spokenTemp(hour.tempC),
        hour.precipProb !== null &&
            words.t("weather.chance", { chance: words.percent(hour.precipProb) }),
        uv !== null && words.uvIndex(uv)
    ]);

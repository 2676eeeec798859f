import { clockOf, dateOf } from "@/utils/time";

/** The head of a strip cell. The weekday marks where the day changes. */
export const hourLabel = (words, { hour, isNow, startsDay }) => {
    if (isNow) return words.t("forecast.nowShort");
    return startsDay
        ? words.date(dateOf(hour.time), "weekdayShort")
        : words.shortClock(clockOf(hour.time));
};

/** Starts with the cell's own words, which are what someone says to voice control. */
export const spokenHour = (words, cell) => {
    const { tempC, precipProb } = cell.hour;
    return words.series([
        hourLabel(words, cell),
        words.temp(tempC),
        precipProb !== null && words.percent(precipProb),
        words.uvIndex(cell.uv ?? words.t("unknown")),
        precipProb > 0 && words.spokenChance(precipProb)
    ]);
};

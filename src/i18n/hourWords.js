import { clockOf, dateOf } from "@/utils/time";

/** The head of a strip cell. The weekday marks where the day changes. */
export const hourLabel = (words, { hour, isNow, startsDay }) => {
    if (isNow) return words.t("forecast.nowShort");
    return startsDay
        ? words.date(dateOf(hour.time), "weekdayShort")
        : words.shortClock(clockOf(hour.time));
};

/** An hour in full, with its day if that is not the screen's: "Tomorrow, 03:00". */
export const hourTitle = (words, hour, { date, outlook }) => {
    if (hour === outlook.present) return words.t("period.now");
    const time = words.time(hour.time);
    if (dateOf(hour.time) === date) return time;
    return words.t("dayAndTime", {
        day: words.dayName(dateOf(hour.time), outlook.today),
        time
    });
};

/** Starts with the cell's own words, which are what someone says to voice control. */
export const spokenHour = (words, cell) => {
    const { time, tempC, precipProb } = cell.hour;
    return words.series([
        cell.startsDay && words.time(time),
        hourLabel(words, cell),
        words.temp(tempC),
        precipProb !== null && words.percent(precipProb),
        words.uvIndex(cell.uv ?? words.t("unknown")),
        words.t(`sky.${cell.sky.condition}`),
        precipProb > 0 && words.spokenChance(precipProb)
    ]);
};

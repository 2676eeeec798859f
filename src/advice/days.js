import { highest, lowest, mean } from "@/utils/numbers";
import { addDays, dateOf, hourOf } from "@/utils/time";

import { worstPrecipitation } from "./conditions";

export const PERIODS = [
    { name: "morning", from: 6, to: 11 },
    { name: "afternoon", from: 12, to: 17 },
    { name: "evening", from: 18, to: 23 }
];
const [MORNING] = PERIODS;
export const [, AFTERNOON, EVENING] = PERIODS;

const FORECAST_DAYS = 5;

export const forecastDates = (firstDate) =>
    Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(firstDate, index));

export const column = (hours, field) => hours.map((hour) => hour[field]);

/** 06:00 to 23:59, when people are out. */
export const isWaking = (hour) => hourOf(hour.time) >= MORNING.from;

export const groupByDate = (hours) => {
    const days = new Map();
    for (const hour of hours) {
        const date = dateOf(hour.time);
        if (!days.has(date)) days.set(date, []);
        days.get(date).push(hour);
    }
    return days;
};

/** The day's periods that have any hours, each with its means. */
export const periodsOf = (dayHours) =>
    PERIODS.flatMap((period) => {
        const hours = dayHours.filter(
            ({ time }) => hourOf(time) >= period.from && hourOf(time) <= period.to
        );
        if (!hours.length) return [];
        const feelsLikeC = mean(column(hours, "feelsLikeC"));
        return { ...period, hours, feelsLikeC, windKph: mean(column(hours, "windKph")) };
    });

/** A DayPoint. Rain that falls before 06:00 makes no wet day. */
export const summarizeDay = (date, hours) => {
    const waking = hours.filter(isWaking);
    return {
        date,
        minC: lowest(column(hours, "tempC")),
        maxC: highest(column(hours, "tempC")),
        feelsMinC: lowest(column(hours, "feelsLikeC")),
        feelsMaxC: highest(column(hours, "feelsLikeC")),
        uvMax: highest(column(hours, "uv")),
        precipProb: highest(column(waking, "precipProb")),
        precipType: worstPrecipitation(waking)
    };
};

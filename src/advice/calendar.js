import { highest, lowest, mean } from "@/utils/numbers";
import { addDays, dateOf, hourOf } from "@/utils/time";

import { worstPrecipitation } from "./precipitation";

const PART_HOURS = 6;
const PARTS = ["night", "morning", "afternoon", "evening"].map((name, index) => ({
    name,
    from: index * PART_HOURS,
    to: (index + 1) * PART_HOURS - 1
}));
export const [NIGHT, ...PERIODS] = PARTS;
export const EVENING = PARTS.at(-1);

const FORECAST_DAYS = 5;

export const forecastDates = (firstDate) =>
    Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(firstDate, index));

export const column = (hours, field) => hours.map((hour) => hour[field]);

export const rangeOf = (hours, field) => [
    lowest(column(hours, field)),
    highest(column(hours, field))
];

export const meansOf = (hours) => ({
    feelsLikeC: mean(column(hours, "feelsLikeC")),
    windKph: mean(column(hours, "windKph"))
});

export const partOf = ({ time }) => PARTS[Math.floor(hourOf(time) / PART_HOURS)];

export const groupByDate = (hours) => {
    const days = new Map();
    for (const hour of hours) {
        const date = dateOf(hour.time);
        if (!days.has(date)) days.set(date, []);
        days.get(date).push(hour);
    }
    return days;
};

/** `hours` split at 00:00, 06:00, 12:00 and 18:00, each part with its means. */
export const partsOf = (hours) => {
    const parts = [];
    for (const hour of hours) {
        const last = parts.at(-1);
        if (last && partOf(last[0]) === partOf(hour)) last.push(hour);
        else parts.push([hour]);
    }
    return parts.map((own) => ({ ...partOf(own[0]), hours: own, ...meansOf(own) }));
};

/** A DayPoint, over the whole local day. */
export const summarizeDay = (date, hours) => {
    const [minC, maxC] = rangeOf(hours, "tempC");
    const [feelsMinC, feelsMaxC] = rangeOf(hours, "feelsLikeC");
    return {
        date,
        minC,
        maxC,
        feelsMinC,
        feelsMaxC,
        uvMax: highest(column(hours, "uv")),
        precipProb: highest(column(hours, "precipProb")),
        precipType: worstPrecipitation(hours)
    };
};

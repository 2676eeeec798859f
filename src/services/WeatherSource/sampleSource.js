import simulateOutcome from "@/services/simulateOutcome";
import { HOUR, addDays, dateOf, hourOf, instantAt, toLocalTime } from "@/utils/time";

import hourPoint from "./hourPoint";
import makeSnapshot from "./makeSnapshot";
import weeks from "./sampleWeeks.json";

const FIELDS = ["tempC", "feelsLikeC", "uv", "precipProb", "windKph", "code"];

/** A sample week runs nine days from yesterday; a day holds 24 figures for each field. */
const hoursOf = (days, timezone, now) => {
    const yesterday = addDays(dateOf(toLocalTime(now, timezone)), -1);
    return days.flatMap((day, index) => {
        const [start, end] = [index, index + 1].map((offset) =>
            instantAt(addDays(yesterday, offset), "00:00", timezone)
        );
        const figures = FIELDS.map((field) => day[field].split(" ").map(Number));
        return Array.from({ length: Math.round((end - start) / HOUR) }, (_, count) => {
            const time = toLocalTime(start + count * HOUR, timezone);
            const readings = FIELDS.map((field, row) => [
                field,
                figures[row][hourOf(time)]
            ]);
            return hourPoint(time, Object.fromEntries(readings));
        });
    });
};

export default {
    async fetch(lat, lon, placeZone, { week, outcome, phoneZone }) {
        await simulateOutcome(outcome);
        const now = Date.now();
        const timezone = placeZone ?? phoneZone;
        const hourly = hoursOf(weeks[week], timezone, now);
        const current = hourly.findLast(({ time }) => Date.parse(time) <= now);
        return makeSnapshot(
            {
                source: "sample",
                week,
                attribution: "Sample weather",
                lat,
                lon,
                timezone,
                current,
                hourly
            },
            now
        );
    }
};

import { commonest, highest, peak } from "@/utils/numbers";
import { addDays } from "@/utils/time";

import { worstPrecipitation } from "./conditions";
import { dayOf } from "./dayOverview";
import { column, forecastDates, isWaking, summarizeDay } from "./days";
import { allDayOutfit } from "./outfits";
import { skyOfDay } from "./sky";
import { mainItem, mainWeight } from "./wardrobe";

const NOTABLE_FEEL = 3;

const rowOf = (day) => {
    const point = summarizeDay(day.date, day.hours);
    const hoursOut = day.hoursLeft.filter(isWaking);
    const isFar = (feels, air) => Math.abs(feels - air) >= NOTABLE_FEEL - 1e-9;
    return {
        ...point,
        precipProb: highest(column(hoursOut, "precipProb")),
        precipType: worstPrecipitation(hoursOut),
        feelsDifferent:
            isFar(point.feelsMinC, point.minC) || isFar(point.feelsMaxC, point.maxC),
        sky: skyOfDay(day.outlook, day.date),
        outfit: allDayOutfit(day)
    };
};

export const weekRows = (outlook, settings) =>
    forecastDates(outlook.today).map((date) => rowOf(dayOf(outlook, date, settings)));

const clothesTrend = (rows) => {
    const items = rows.map((row) => mainItem(row.outfit));
    const [first] = items;
    const sides = items.map((item) => Math.sign(mainWeight(item) - mainWeight(first)));
    // A day with no forecast is not among the rows, and breaks a change in two.
    const lastsTwoDays = (side, index) =>
        side === sides[index + 1] &&
        rows[index + 1].date === addDays(rows[index].date, 1);
    const start = sides.findIndex((side, index) => side && lastsTwoDays(side, index));

    if (start === -1) {
        const usual = commonest(items);
        const days = items.filter((item) => item === usual).length;
        if (days === items.length) return { kind: "steady", item: usual };
        return days > items.length / 2
            ? { kind: "mostly", item: usual }
            : { kind: "mixed" };
    }

    const after = sides.findIndex(
        (side, index) => index > start && side !== sides[start]
    );
    const end = after === -1 ? rows.length : after;
    const isEvenBefore = sides.slice(0, start).every((side) => side === 0);
    const laterItems = [...new Set(items.slice(start, end))];
    return {
        kind: "change",
        item: first,
        firstDate: rows[0].date,
        lastEvenDate: isEvenBefore ? rows[start - 1].date : null,
        laterItems,
        isLighter: sides[start] < 0,
        nearestItem: peak(laterItems, (item) => -sides[start] * mainWeight(item)),
        laterDates: column(rows.slice(start, end), "date"),
        lastsTheWeek: after === -1
    };
};

/** The wet dates of each type, earliest first. Null when a dry week cannot be promised. */
const wetDays = (rows) => {
    const types = new Set(column(rows, "precipType").filter((type) => type !== "none"));
    const isKnown = (row) => row.precipProb !== null || row.sky.condition !== "unknown";
    if (!types.size && !rows.every(isKnown)) return null;
    return [...types].map((type) => {
        const dates = column(
            rows.filter((row) => row.precipType === type),
            "date"
        );
        return { type, dates, isEveryDay: dates.length === rows.length };
    });
};

/** What holds for the rows that have a forecast; null when none has. */
export const weekSummary = (allRows) => {
    const rows = allRows.filter((row) => row.outfit);
    if (!rows.length) return null;
    return {
        isWholeWeek: rows.length === allRows.length,
        clothes: clothesTrend(rows),
        wet: wetDays(rows)
    };
};

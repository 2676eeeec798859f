import { peak, round } from "@/utils/numbers";
import { addDays } from "@/utils/time";

import { column, meansOf } from "./calendar";
import { isDangerouslyCold, isDangerouslyHot } from "./conditions";
import { fallsOf, isKnownDry, isWet, mayBeWet } from "./precipitation";
import { mainItem, mainWeight } from "./wardrobe";

const NOTABLE_CHANGE = 5;
const SHORTEST_DAY = 23;

const changeOf = (kind, before, after) => {
    const degrees = after.feels - before.feels;
    const isSameWay = degrees * (mainWeight(before.item) - mainWeight(after.item)) > 0;
    return { kind, date: after.date, degrees, item: isSameWay ? after.item : null };
};

const jumpsOf = (days) => {
    const jumps = days
        .slice(1)
        .map((day, index) => changeOf("jump", days[index], day))
        .filter(({ date }, index) => date === addDays(days[index].date, 1));
    const largest = [1, -1].map((way) =>
        peak(
            jumps.filter(({ degrees }) => way * degrees >= NOTABLE_CHANGE),
            ({ degrees }) => way * degrees
        )
    );
    return jumps.filter((jump) => largest.includes(jump));
};

/** The largest jump each way; else the drift; else nothing, in a steady week. */
const changesOf = (days) => {
    const jumps = jumpsOf(days);
    if (jumps.length) return jumps;
    const extremes = [1, -1].map((way) => peak(days, ({ feels }) => way * feels));
    if (extremes[0].feels - extremes[1].feels < NOTABLE_CHANGE) return [];
    return [changeOf("drift", ...days.filter((day) => extremes.includes(day)))];
};

const hoursAheadOf = ({ day, span }) => [...day.hoursLeft, ...span];

const dangersOf = (rows) =>
    Object.entries({ heat: isDangerouslyHot, cold: isDangerouslyCold })
        .map(([kind, test]) => ({
            kind,
            dates: column(
                rows.filter((row) => hoursAheadOf(row).some(test)),
                "date"
            )
        }))
        .filter(({ dates }) => dates.length);

const wetDayOf = ({ date, span, isWet: isWetOut, wetNote }, before) => {
    // A night shift's rain is told once, with the day on which the shift starts.
    const noted = wetNote?.hours.filter((hour) => !before?.span.includes(hour)) ?? [];
    const hours = [...span.filter(isWet), ...noted];
    if (!hours.length) return [];
    const when = isWetOut || wetNote.when === "later" ? "out" : wetNote.when;
    return { date, when, falls: fallsOf(hours) };
};

/** What holds for the rows that have a forecast; null when none has. */
export const weekSummary = (rows) => {
    const days = rows
        .filter(({ outfit, day }) => outfit && day.outing.length)
        .map(({ date, day, outfit }) => ({
            date,
            feels: round(meansOf(day.outing).feelsLikeC),
            item: mainItem(outfit)
        }));
    if (!days.length) return null;
    const [{ item }] = days;
    return {
        isWholeWeek: days.length === rows.length,
        changes: changesOf(days),
        steadyItem: days.every((day) => day.item === item) ? item : null,
        dangers: dangersOf(rows),
        wetDays: rows.flatMap((row, index) => wetDayOf(row, rows[index - 1])),
        showeryDates: column(
            rows.filter(({ span }) => span.some(mayBeWet)),
            "date"
        ),
        isDry: rows.every(
            (row) =>
                row.day.hours.length >= SHORTEST_DAY &&
                hoursAheadOf(row).every(isKnownDry)
        )
    };
};

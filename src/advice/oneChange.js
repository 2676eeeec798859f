import { peak } from "@/utils/numbers";
import { hourOf } from "@/utils/time";

import { effectiveTemp } from "./conditions";
import { isEveningAt } from "./dayOverview";
import { AFTERNOON } from "./days";
import { itemFor, outerWeight, topTowards } from "./wardrobe";

const HOME_BY = 23;

export const outerAt = (hour, day) =>
    itemFor("outer", effectiveTemp(hour, day.coldSensitivity));

/** The first of `hours` before 23:00 that needs the heaviest outer layer among them. */
export const coldestOut = (hours, day) =>
    peak(
        hours.filter(({ time }) => hourOf(time) < HOME_BY),
        (hour) => outerWeight(outerAt(hour, day))
    );

const heavierOuter = (day, outfit) => {
    const hour = coldestOut(day.hoursLeft, day);
    const item = hour && outerAt(hour, day);
    if (outerWeight(item) <= outerWeight(outfit.outer)) return null;
    return {
        kind: isEveningAt(hour.time) ? "outLate" : "colderLater",
        item,
        time: hour.time
    };
};

const lighterTop = (day, outfit) => {
    const presentHour = hourOf(day.outlook.present.time);
    if (presentHour >= AFTERNOON.from) return null;
    const item = day.periods
        .filter(({ from }) => from > presentHour)
        .map((period) => itemFor("top", effectiveTemp(period, day.coldSensitivity)))
        .map((wanted) => topTowards(outfit.top, wanted))
        .find((top) => top !== outfit.top);
    return item ? { kind: "lighterTop", item } : null;
};

/** The one change that Today offers to the Now outfit, or null. */
export const oneChange = (day, outfit) =>
    heavierOuter(day, outfit) ?? lighterTop(day, outfit);

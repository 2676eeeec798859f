import { HOUR, addDays, dateOf } from "@/utils/time";

import { isWet, rateUv } from "./conditions";

/** Today's strip runs 24 hours from the present one, into tomorrow. */
export const next24Hours = ({ today, present, hoursLeftOn }) =>
    [...hoursLeftOn(today), ...hoursLeftOn(addDays(today, 1))].filter(
        (hour) => hour.at < present.at + 24 * HOUR
    );

export const stripOf = (hours, steps, outlook) =>
    hours.map((hour, index) => ({
        hour,
        isNow: hour.at === outlook.present.at,
        isOver: hour.at < outlook.present.at,
        isWet: isWet(hour),
        uv: rateUv(hour.uv).index,
        startsDay: index > 0 && dateOf(hour.time) !== dateOf(hours[index - 1].time),
        drawings: steps
            .filter((step) => step.from === hour.time)
            .map((step) => step.drawing)
    }));

import { HOUR, dateOf } from "@/utils/time";

import { needsSunscreen, rateUv } from "./conditions";
import { isWet } from "./precipitation";
import { skyOfHour } from "./sky";

/** Today's strip runs 24 hours from the present one, into tomorrow. */
export const next24Hours = ({ present, hoursBetween }) =>
    hoursBetween(present.at, present.at + 24 * HOUR);

export const stripOf = (hours, { present }) =>
    hours.map((hour, index) => ({
        hour,
        isNow: hour === present,
        sky: skyOfHour(hour),
        isWet: isWet(hour),
        uv: rateUv(hour.uv).index,
        isSunny: needsSunscreen(hour),
        startsDay: index > 0 && dateOf(hour.time) !== dateOf(hours[index - 1].time)
    }));

import { commonest } from "@/utils/numbers";

import { isThundery, worstPrecipitation } from "./precipitation";
import { firstSpan } from "./spans";

const DRY_SKIES = {
    0: "clear",
    1: "clear",
    2: "partlyCloudy",
    3: "cloudy",
    45: "fog",
    48: "fog"
};

// A wet code in an hour that is not wet draws a cloud, so that icon and advice agree.
const drySky = ({ code, precipType }) =>
    DRY_SKIES[code] ?? (precipType === "none" ? "unknown" : "cloudy");

const wetSky = (hours) => {
    const type = worstPrecipitation(hours);
    if (type === "none") return null;
    return type === "rain" && hours.some(isThundery) ? "thunder" : type;
};

export const skyOfHour = (hour) => ({
    condition: wetSky([hour]) ?? drySky(hour),
    isDay: hour.isDay
});

/** Wet if the first outfit is, so that they agree; else the commonest sky of daylight. */
export const skyOfDay = (day) => {
    const daylight = day.hours.filter((hour) => hour.isDay);
    const skies = (daylight.length ? daylight : day.hours).map(drySky);
    const dry = commonest(skies.filter((sky) => sky !== "unknown")) ?? "unknown";
    return { condition: wetSky(firstSpan(day)) ?? dry, isDay: daylight.length > 0 };
};

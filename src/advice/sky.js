import { commonest } from "@/utils/numbers";

import { isThundery, worstPrecipitation } from "./conditions";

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

/** Wet if any of `hoursOut` is; otherwise the commonest sky of the day's daylight. */
export const skyOfDay = (hours, hoursOut) => {
    const daylight = hours.filter((hour) => hour.isDay);
    const skies = (daylight.length ? daylight : hours).map(drySky);
    const dry = commonest(skies.filter((sky) => sky !== "unknown")) ?? "unknown";
    return { condition: wetSky(hoursOut) ?? dry, isDay: true };
};

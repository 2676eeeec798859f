import { commonest } from "@/utils/numbers";

import { isThundery, worstPrecipitation } from "./conditions";
import { isWaking } from "./days";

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

/**
 * Wet if a waking hour is, else the commonest sky of the day's daylight. Rain that is
 * over calls for no umbrella, so it draws no icon either.
 */
export const skyOfDay = (outlook, date) => {
    const hours = outlook.hoursOn(date);
    const hoursOut = outlook.hoursLeftOn(date).filter(isWaking);
    const daylight = hours.filter((hour) => hour.isDay);
    const skies = (daylight.length ? daylight : hours).map(drySky);
    const dry = commonest(skies.filter((sky) => sky !== "unknown")) ?? "unknown";
    return { condition: wetSky(hoursOut) ?? dry, isDay: true };
};

import { commonest } from "@/utils/numbers";

const WET_CHANCE = 40;
const POSSIBLE_CHANCE = 30;

// WMO weather codes.
const THUNDER_CODES = [95, 96, 97, 98, 99];
const RAIN_CODES = [51, 53, 55, 61, 63, 65, 80, 81, 82, ...THUNDER_CODES];
const FREEZING_CODES = [56, 57, 66, 67];
const SNOW_CODES = [71, 73, 75, 77, 85, 86];
const DRIZZLE_CODES = [51, 53, 55, 56, 57];
const HEAVY_RAIN_CODES = [65, 82];

/** An HourPoint's `precipType`. The air corrects the code, which can be wrong both ways. */
export const precipTypeOf = ({ code, precipProb, tempC }) => {
    if (RAIN_CODES.includes(code)) return tempC <= 0 ? "mix" : "rain";
    if (FREEZING_CODES.includes(code)) return tempC > 5 ? "rain" : "mix";
    if (SNOW_CODES.includes(code)) return tempC > 5 ? "rain" : "snow";
    // Chance and code come from different models, so a likely shower can have a dry code.
    if (precipProb === null || precipProb < WET_CHANCE) return "none";
    if (tempC <= 0) return "snow";
    return tempC <= 2 ? "mix" : "rain";
};

export const isWet = ({ precipProb, precipType }) =>
    precipProb === null ? precipType !== "none" : precipProb >= WET_CHANCE;

export const isKnownDry = (hour) =>
    !isWet(hour) && (hour.precipProb !== null || hour.code !== null);

export const mayBeWet = ({ precipProb }) =>
    precipProb >= POSSIBLE_CHANCE && precipProb < WET_CHANCE;

export const isWetWith =
    (...types) =>
    (hour) =>
        isWet(hour) && types.includes(hour.precipType);

const isRain = isWetWith("rain");
export const needsUmbrella = isWetWith("rain", "mix");
export const needsBoots = isWetWith("snow", "mix");
export const isThundery = (hour) => isWet(hour) && THUNDER_CODES.includes(hour.code);
export const isHeavyRain = (hour) => isRain(hour) && HEAVY_RAIN_CODES.includes(hour.code);

/** What falls in a wet hour: "rain", "snow", "sleet" or "ice". */
export const fallOf = ({ precipType, code }) => {
    if (precipType !== "mix") return precipType;
    return RAIN_CODES.includes(code) || FREEZING_CODES.includes(code) ? "ice" : "sleet";
};

export const isIcy = (hour) => isWet(hour) && fallOf(hour) === "ice";

/** The first thing that falls in `wetHours` and at most one more, ice before any other. */
export const fallsOf = (wetHours) => {
    const [first, ...rest] = wetHours.map(fallOf);
    const others = rest.filter((fall) => fall !== first);
    if (!others.length) return [first];
    return [first, others.includes("ice") ? "ice" : commonest(others)];
};

/** "drizzle" if all the rain in `hours` is, "heavyRain" if any is, else "rain". */
export const strengthOfRain = (hours) => {
    if (hours.some(isHeavyRain)) return "heavyRain";
    const isLight = hours
        .filter(isRain)
        .every(({ code }) => DRIZZLE_CODES.includes(code));
    return isLight ? "drizzle" : "rain";
};

export const worstPrecipitation = (hours) =>
    ["mix", "snow", "rain"].find((type) => hours.some(isWetWith(type))) ?? "none";

import { round } from "@/utils/numbers";

// What an hour's figures mean. A null (unknown) figure passes none of these tests.

export const WET_CHANCE = 40;
const THUNDER_CODES = [95, 96, 99];

export const isWet = ({ precipProb, precipType }) =>
    precipProb === null ? precipType !== "none" : precipProb >= WET_CHANCE;

export const isWetWith =
    (...types) =>
    (hour) =>
        isWet(hour) && types.includes(hour.precipType);

export const isThundery = (hour) => isWet(hour) && THUNDER_CODES.includes(hour.code);
export const isWindy = ({ windKph }) => windKph > 30;
export const isGale = ({ windKph }) => windKph > 40;
export const isDangerouslyHot = ({ feelsLikeC }) => feelsLikeC >= 35;
export const isDangerouslyCold = ({ feelsLikeC }) => feelsLikeC <= -15;
export const needsUmbrella = isWetWith("rain", "mix");
export const needsBoots = isWetWith("snow", "mix");
export const needsSunscreen = ({ uv }) => round(uv) >= 3;
export const needsShade = ({ uv }) => round(uv) >= 6;

export const worstPrecipitation = (hours) =>
    ["mix", "snow", "rain"].find((type) => hours.some(isWetWith(type))) ?? "none";

const UV_BANDS = [
    [11, "extreme"],
    [8, "veryHigh"],
    [6, "high"],
    [3, "moderate"],
    [0, "low"]
];

/** Rounded before it is banded, so that its number, word and colour agree. */
export const rateUv = (uv) => {
    if (uv === null) return { index: null, band: "unknown" };
    const index = round(uv);
    return { index, band: UV_BANDS.find(([from]) => index >= from)[1] };
};

/** Not yet rounded, so that in °F it agrees with the feels-like beside it. */
export const dressedFor = (weather, coldSensitivity) =>
    weather.feelsLikeC - 2 * coldSensitivity - (isWindy(weather) ? 1 : 0);

export const effectiveTemp = (weather, coldSensitivity) =>
    round(dressedFor(weather, coldSensitivity));

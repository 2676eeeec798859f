import { round } from "@/utils/numbers";

// What an hour's figures mean. A null (unknown) figure passes none of these tests.

export const isWindy = ({ windKph }) => windKph > 30;
export const isGale = ({ windKph }) => windKph > 40;
export const isVeryHot = ({ feelsLikeC }) => round(feelsLikeC) >= 35;
export const isDangerouslyHot = ({ feelsLikeC }) => round(feelsLikeC) >= 39;
export const isVeryCold = ({ feelsLikeC }) => round(feelsLikeC) <= -15;
export const isDangerouslyCold = ({ feelsLikeC }) => round(feelsLikeC) <= -28;
export const needsSunscreen = ({ uv }) => round(uv) >= 3;
export const needsShade = ({ uv }) => round(uv) >= 6;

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

// The documented rules once more, so that property tests do not ask the code under test.

export const OUTERS = [null, "cardigan", "jacket", "coat", "heavyCoat", "paddedCoat"];

export const rounded = (value) => Math.round(value + 1e-9);

export const isWet = ({ precipProb, code }) =>
    precipProb === null ? code >= 51 : precipProb >= 40;

export const effectiveOf = ({ feelsLikeC, windKph }, { coldSensitivity }) =>
    rounded(feelsLikeC - 2 * coldSensitivity - (windKph > 30 ? 1 : 0));

/** The index in `OUTERS` of what an hour needs. */
export const weightFor = (hour, settings) =>
    [19, 16, 11, 8, 4].filter((upTo) => effectiveOf(hour, settings) <= upTo).length;

import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

export const MAX_NAME_LENGTH = 40;

// No 40 characters of any script or emoji take this many code units.
const MAX_CODE_UNITS = 2000;

/** The key of what is wrong with a name that has been through `plainText`, or null. */
export const nameProblem = (name) => {
    if (!name) return "places.nameEmpty";
    const isTooLong =
        name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH;
    return isTooLong ? "places.nameTooLong" : null;
};

export const shortenName = (name) =>
    [...splitGraphemes(name.trim())].slice(0, MAX_NAME_LENGTH).join("").trim();

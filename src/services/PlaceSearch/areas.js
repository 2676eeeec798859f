import countries from "./data/countries";
import { fold } from "./fold";

// 宮城 is as good as 宮城県.
const REGION_SUFFIX = /[県县省州道도주현성]$/;

/** The folded ways to write where a place lies, as in "Chicago, IL" or "日本 仙台". */
export const areaKeys = (regionNames, countryCode) =>
    [
        ...regionNames,
        ...regionNames.map((name) => name.replace(REGION_SUFFIX, "")),
        ...(countries[countryCode] ?? []),
        countryCode
    ]
        .map(fold)
        .filter(Boolean);

/** Whether a folded text is a run of `keys`. An unfinished one may stop inside a key. */
export const spellsAreas = (text, keys, { unfinished }) => {
    // Each position is tried once, so a text that repeats itself stays cheap.
    const starts = new Set([0]);
    for (let at = 0; at < text.length; at++) {
        if (!starts.has(at)) continue;
        const rest = text.slice(at);
        if (unfinished && keys.some((key) => key.startsWith(rest))) return true;
        for (const key of keys) if (rest.startsWith(key)) starts.add(at + key.length);
    }
    return starts.has(text.length);
};

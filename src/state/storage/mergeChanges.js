export const isSame = (first, second) => JSON.stringify(first) === JSON.stringify(second);

const hasParts = (value) => typeof value === "object" && value !== null;

// An item of a list is known by its id, or else by its value.
const partsOf = (value) =>
    new Map(
        Array.isArray(value)
            ? value.map((item) => [item?.id ?? item, item])
            : Object.entries(value)
    );

/**
 * Joins two versions that both grew from `base`, field by field and item by item. Where
 * both changed the same thing, `ours` wins.
 */
export default function mergeChanges(base, ours, theirs) {
    if (isSame(ours, base)) return theirs;
    if (![base, ours, theirs].every(hasParts)) return ours;

    const [before, mine, other] = [base, ours, theirs].map(partsOf);
    const parts = [...new Set([...other.keys(), ...mine.keys()])]
        .map((key) => [key, mergeChanges(before.get(key), mine.get(key), other.get(key))])
        .filter(([, part]) => part !== undefined);
    return Array.isArray(ours)
        ? parts.map(([, part]) => part)
        : Object.fromEntries(parts);
}

/** What a person can wear in an item's place. "none" leaves the item out. */
export const SWAPS = {
    sleeveless: ["shortSleeve"],
    knit: ["hoodie"],
    shorts: ["skirt", "lightTrousers"],
    lightTrousers: ["skirt", "shorts"],
    jeans: ["trousers", "skirtAndTights"],
    umbrella: ["raincoat"],
    parasol: ["sunglasses", "none"],
    hat: ["cap", "none"]
};

/** `swaps` with `choice` in the place of `id`. Choosing `id` itself undoes its swap. */
export const withSwap = (swaps, id, choice) => {
    const { [id]: undone, ...others } = swaps;
    return choice === id ? others : { ...others, [id]: choice };
};

/**
 * An outfit in the wearer's own clothes, with no item twice. `swappedFrom` leads from an
 * item back to the one whose place it took.
 */
export const applySwaps = (outfit, swaps) => {
    const swappedFrom = {};
    const wear = (id) => {
        const worn = swaps[id] ?? id;
        if (worn === "none" || worn in swappedFrom) return null;
        swappedFrom[worn] = id;
        return worn;
    };
    return {
        ...outfit,
        top: wear(outfit.top),
        bottom: wear(outfit.bottom),
        accessories: outfit.accessories
            .map(({ id, reason }) => ({ id: wear(id), reason }))
            .filter(({ id }) => id),
        banners: outfit.banners.map(({ season, ids }) => ({
            season,
            ids: ids.map(wear).filter(Boolean)
        })),
        swappedFrom
    };
};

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

const item = (slot) => (id, emoji, minEff, maxEff) => ({
    id,
    slot,
    minEff,
    maxEff,
    labelKey: `item.${id}`,
    emoji
});
const outer = item("outer");
const top = item("top");
const bottom = item("bottom");
const accessory = item("accessory");
// Brought by weather or a season, never by a temperature.
const unbanded = (id, emoji) => accessory(id, emoji, Infinity, -Infinity);

/** Bands are whole °C of effective temperature. Each slot runs from light to heavy. */
const WARDROBE = [
    outer("cardigan", "🧶", 17, 19),
    outer("jacket", "🧥", 12, 16),
    outer("coat", "🧥", 9, 11),
    outer("heavyCoat", "🧥", 5, 8),
    outer("paddedCoat", "🧥", -Infinity, 4),

    top("sleeveless", "🎽", 28, Infinity),
    top("shortSleeve", "👕", 23, 27),
    top("longSleeve", "👔", 12, 22),
    top("knit", "🧶", -Infinity, 11),

    bottom("shorts", "🩳", 28, Infinity),
    bottom("lightTrousers", "👖", 20, 27),
    bottom("jeans", "👖", 9, 19),
    bottom("warmTrousers", "👖", -Infinity, 8),

    accessory("scarf", "🧣", -Infinity, 4),
    accessory("gloves", "🧤", -Infinity, 4),
    accessory("warmHat", "🧢", -Infinity, -5),
    accessory("thermals", "🧦", -Infinity, -5),
    accessory("boots", "🥾", -Infinity, -10),

    // Worn only in another item's place.
    top("hoodie", "🧥", Infinity, -Infinity),
    bottom("skirt", "👗", Infinity, -Infinity),
    bottom("trousers", "👖", Infinity, -Infinity),
    bottom("skirtAndTights", "👗", Infinity, -Infinity),
    unbanded("sunglasses", "🕶️"),
    unbanded("cap", "🧢"),

    unbanded("umbrella", "☂️"),
    unbanded("raincoat", "🧥"),
    unbanded("sunscreen", "🧴"),
    unbanded("hat", "👒"),
    unbanded("parasol", "⛱️"),
    unbanded("mask", "😷"),
    unbanded("glasses", "👓"),
    unbanded("waterproofShoes", "👢"),
    unbanded("windproofJacket", "🧥")
];

export const ITEMS = Object.fromEntries(WARDROBE.map((each) => [each.id, each]));

const idsOf = (items) => items.map(({ id }) => id);
const inSlot = (slot) => WARDROBE.filter((each) => each.slot === slot);
const OUTERS = idsOf(inSlot("outer"));
const TOPS = idsOf(inSlot("top"));

export const itemsFor = (slot, effTempC) =>
    idsOf(
        inSlot(slot).filter((each) => each.minEff <= effTempC && effTempC <= each.maxEff)
    );

export const itemFor = (slot, effTempC) => itemsFor(slot, effTempC)[0] ?? null;

export const clothesFor = (effTempC) => ({
    outer: itemFor("outer", effTempC),
    top: itemFor("top", effTempC),
    bottom: itemFor("bottom", effTempC)
});

/** 0 for no outer layer, up to 5 for a padded coat. */
export const outerWeight = (id) => OUTERS.indexOf(id) + 1;

/** `wanted`, held to at most one step lighter than `worn`. */
export const topTowards = (worn, wanted) =>
    TOPS.indexOf(wanted) < TOPS.indexOf(worn) ? TOPS[TOPS.indexOf(worn) - 1] : worn;

/** The one item that stands for an outfit. */
export const mainItem = (clothes) => clothes.outer ?? clothes.top;

/** Orders main items from light to heavy: any outer layer outweighs any top. */
export const mainWeight = (id) => [...TOPS, ...OUTERS].indexOf(id);

export const garmentsOf = ({ outer, top, bottom }) =>
    [outer, top, bottom].filter(Boolean);

/** All that the weather calls for; what only the season adds is left out. */
export const itemsOf = (outfit) => [
    ...garmentsOf(outfit),
    ...outfit.accessories.map(({ id }) => id)
];

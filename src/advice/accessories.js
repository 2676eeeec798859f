import { peak, round } from "@/utils/numbers";

import {
    isGale,
    needsBoots,
    needsShade,
    needsSunscreen,
    needsUmbrella
} from "./conditions";
import { hasTyphoons } from "./seasons";
import { itemsFor } from "./wardrobe";

const because = (reason, ids) => ids.map((id) => ({ id, reason }));

const forWettest = (hours, ids) => {
    if (!hours.length) return [];
    const { precipProb, precipType, time } = peak(hours, (hour) => hour.precipProb ?? 0);
    return because({ kind: "wet", chance: precipProb, precipType, time }, ids);
};

const forSun = (hours, { hasWarmHat, rulesOutCanopy }) => {
    const sunny = hours.filter(needsSunscreen);
    if (!sunny.length) return [];
    const harsh = sunny.filter(needsShade);
    const { uv, time } = peak(sunny, (hour) => hour.uv);
    return because({ kind: "uv", index: round(uv), time }, [
        "sunscreen",
        ...(harsh.length && !hasWarmHat ? ["hat"] : []),
        ...(harsh.length && !rulesOutCanopy(harsh) ? ["parasol"] : [])
    ]);
};

/**
 * What the worst of `hours` calls for, each item with its reason, and apart from those
 * the items that only the season adds.
 */
export const accessoriesFor = (hours, dressedForC, seasons, isAhead) => {
    const rulesOutCanopy = (span) => hasTyphoons(seasons) && span.some(isGale);
    const rainy = hours.filter(needsUmbrella);
    // The tip is about the rain still to come: a gale that is over has no say.
    const toCover = rainy.some(isAhead) ? rainy.filter(isAhead) : rainy;
    const forCold = itemsFor("accessory", round(dressedForC));

    const accessories = [
        ...forWettest(rainy, [rulesOutCanopy(toCover) ? "raincoat" : "umbrella"]),
        ...forWettest(hours.filter(needsBoots), ["boots", "gloves"]),
        ...because({ kind: "cold", dressedForC }, forCold),
        ...forSun(hours, { hasWarmHat: forCold.includes("warmHat"), rulesOutCanopy })
    ].filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index);

    const seasonItems = seasons
        .flatMap(({ items }) => items)
        .filter((id) => !carries({ accessories }, id))
        .filter((id) => id !== "umbrella" || !rulesOutCanopy(hours));

    return { accessories, seasonItems };
};

export const carries = (outfit, id) => outfit.accessories.some((each) => each.id === id);

import { peak } from "@/utils/numbers";
import { HOUR } from "@/utils/time";

import { isGale, needsShade, needsSunscreen } from "./conditions";
import { isHeavyRain, needsBoots, needsUmbrella } from "./precipitation";
import { itemsFor } from "./wardrobe";

const SNOW_LIES_FOR = 12 * HOUR;
const THAWS_ABOVE_C = 2;

const because = (kind, hour, ids) =>
    ids.filter(Boolean).map((id) => ({ id, reason: { kind, hour } }));

const forWettest = (hours, ids) =>
    hours.length
        ? because(
              "wet",
              peak(hours, (hour) => hour.precipProb ?? 0),
              ids
          )
        : [];

const forRain = (hours, hasBoots) => {
    const rainy = hours.filter(needsUmbrella);
    return forWettest(rainy, [
        rainy.some(isGale) ? "raincoat" : "umbrella",
        !hasBoots && rainy.some(isHeavyRain) && "waterproofShoes"
    ]);
};

const forGround = (first, outlook) => {
    const before = outlook.hoursBetween(first.at - SNOW_LIES_FOR, first.at);
    const lastFall = before.findLastIndex(needsBoots);
    const hasThawed = [...before.slice(lastFall), first].some(
        ({ tempC }) => tempC > THAWS_ABOVE_C
    );
    return lastFall < 0 || hasThawed
        ? []
        : because("underfoot", before[lastFall], ["boots"]);
};

const forSun = (hours, hasWarmHat) => {
    const sunny = hours.filter(needsSunscreen);
    if (!sunny.length) return [];
    const harsh = sunny.filter(needsShade);
    return because(
        "uv",
        peak(sunny, (hour) => hour.uv),
        [
            "sunscreen",
            harsh.length && !hasWarmHat && "hat",
            !harsh.every(isGale) && "parasol"
        ]
    );
};

/** What the worst of `hours` calls for, as `{ id, reason }`. An item can come up twice. */
export const accessoriesFor = (hours, effTempC, outlook) => {
    const extras = itemsFor("accessory", effTempC);
    const starts = hours.filter((hour, index) => !index || hour === outlook.present);
    const forWinter = [
        ...forWettest(hours.filter(needsBoots), ["boots", "gloves"]),
        ...starts.flatMap((hour) => forGround(hour, outlook)),
        ...because("cold", null, extras)
    ];
    return [
        ...forRain(
            hours,
            forWinter.some(({ id }) => id === "boots")
        ),
        ...forWinter,
        ...forSun(hours, extras.includes("warmHat"))
    ];
};

export const carries = (outfit, id) => outfit.accessories.some((each) => each.id === id);

/** The ids that an outfit holds for any of these kinds of reason. */
export const carriedFor = (outfit, ...kinds) =>
    outfit.accessories
        .filter(({ reason }) => kinds.includes(reason.kind))
        .map(({ id }) => id);

/** "umbrella" or "raincoat"; undefined on a day with no rain. */
export const rainCoverOf = (outfit) =>
    ["umbrella", "raincoat"].find((id) => carries(outfit, id));

/** An outfit's accessories as one `{ reason, ids }` for each reason. */
export const byReason = ({ accessories }) => {
    const rows = new Map();
    for (const { id, reason } of accessories) {
        const key = `${reason.kind} ${reason.hour?.at}`;
        rows.set(key, { reason, ids: [...(rows.get(key)?.ids ?? []), id] });
    }
    return [...rows.values()];
};

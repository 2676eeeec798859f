import { peak } from "@/utils/numbers";

import { carries, rainCoverOf } from "./accessories";
import {
    isDangerouslyCold,
    isDangerouslyHot,
    isGale,
    isVeryCold,
    isVeryHot,
    isWindy,
    needsShade
} from "./conditions";
import { offAndOnSteps, openSteps, warmerSteps } from "./layerSteps";
import {
    fallOf,
    isIcy,
    isThundery,
    isWet,
    needsBoots,
    needsUmbrella
} from "./precipitation";
import { SUN_REACH, spellsOf, wetSpellsOf } from "./spells";
import { itemFor, mainItem, outerWeight } from "./wardrobe";

// Each rule gives a tip for an outfit, or nothing. A tip's `kind` says how it is worded.

const spellTip = (test, key, reach) => (outfit) => {
    const [spell, next] = spellsOf(test, outfit, reach);
    return spell && { kind: "spell", key, spell, next };
};

const gearFor = (hours, { falls }, outfit) => {
    const cover = rainCoverOf(outfit);
    if (falls.includes("ice") && carries(outfit, "boots")) return "grip";
    if (hours.some(isThundery)) return "shelter";
    if (!hours.some(needsBoots)) return cover;
    // The umbrella is for a calmer hour than the one that this tip is about.
    const isInGale = cover === "umbrella" && hours.some(isGale);
    return cover && !isInGale ? `boots-${cover}` : "boots";
};

const isDryUntil = (hour, { kind, day: { isToday, outlook } }) => {
    if (!isToday || kind === "period" || kind === "hour") return false;
    const before = outlook.hoursBetween(outlook.present.at, hour.at);
    return before.length > 0 && !before.some(isWet);
};

/** About the first wet hour that passes `test`. It is called `name`, or by what falls. */
const wetTip = (test, name) => (outfit) => {
    const hours = outfit.hours.filter(test);
    if (!hours.length) return null;
    const [hour] = hours;
    const spells = wetSpellsOf(outfit);
    const index = spells.findIndex((spell) => spell.hours.includes(hour));
    return {
        kind: "wet",
        hazard: { name: name ?? fallOf(hour), hour },
        earlier: spells.slice(0, index),
        spell: spells[index],
        next: spells[index + 1],
        isDryUntil: isDryUntil(hour, outfit),
        gear: gearFor(hours, spells[index], outfit)
    };
};

const underfootTip = ({ accessories }) => {
    const boots = accessories.find(({ reason }) => reason.kind === "underfoot");
    return boots && { kind: "plain", key: `underfoot.${fallOf(boots.reason.hour)}` };
};

const bringTip = ({ day, basis, outer }) => {
    const later = day.periods
        .filter(({ from }) => from > basis.weather.from)
        .map((period) => ({ period, item: itemFor("outer", day.effTempOf(period)) }));
    const heaviest = peak(later, ({ item }) => outerWeight(item));
    if (!heaviest || outerWeight(heaviest.item) <= outerWeight(outer)) return null;
    return { kind: "layer", key: `bring.${heaviest.period.name}`, item: heaviest.item };
};

const layerTip = (outfit) => {
    if (outfit.kind === "period") return bringTip(outfit);
    const tip = (key, { item, extras }, time) => ({
        kind: "layer",
        key,
        item,
        extras,
        time
    });
    const [warmer] = warmerSteps(outfit);
    if (warmer) return tip(warmer.isInstead ? "instead" : "take", warmer, warmer.from);
    const [change] = offAndOnSteps(outfit);
    if (change) return tip(change.kind === "off" ? "off" : "take", change, change.from);
    const [open] = openSteps(outfit);
    if (!open) return null;
    const isForLater = open.from === outfit.hours[0].time && open.closesAt;
    return isForLater ? tip("take", open, open.closesAt) : tip("open", open, open.from);
};

const sunTip = (outfit) => {
    const hat = ["hat", "cap"].find((id) => carries(outfit, id)) ?? "alone";
    return spellTip(needsShade, `sun.${hat}`, SUN_REACH)(outfit);
};

const windTip = (outfit) =>
    spellTip(isWindy, outfit.outer ? "windOuter" : "wind")(outfit);

const bandTip = (outfit) => ({
    kind: "plain",
    isBand: true,
    key: `band.${carries(outfit, "thermals") ? "thermals" : mainItem(outfit)}`
});

const overTip = ({ hours, basis }) =>
    !hours.length && { kind: "plain", key: `over.${basis.weather.name ?? "hour"}` };

const BY_RANK = [
    overTip,
    spellTip(isDangerouslyHot, "dangerousHeat"),
    spellTip(isDangerouslyCold, "dangerousCold"),
    wetTip(isIcy),
    wetTip(isThundery, "thunder"),
    wetTip((hour) => isWet(hour) && isGale(hour), "gale"),
    wetTip(needsBoots),
    wetTip(needsUmbrella),
    spellTip(isVeryHot, "heat"),
    spellTip(isVeryCold, "cold"),
    spellTip(isGale, "gale"),
    underfootTip,
    layerTip,
    sunTip,
    windTip,
    bandTip
];

/** An outfit's one-line tip: the first that applies. */
export const tipOf = (outfit) => BY_RANK.reduce((tip, rule) => tip || rule(outfit), null);

/** The gale in which typhoon season's banner warns an umbrella's owner off it. */
export const typhoonGaleOf = (outfit) =>
    outfit.day.wearer.swaps.umbrella ? undefined : spellsOf(isGale, outfit)[0];

import { highest, lowest, round } from "@/utils/numbers";

import { rainCoverOf } from "./accessories";
import { column } from "./calendar";
import {
    isDangerouslyCold,
    isDangerouslyHot,
    isGale,
    isVeryCold,
    isVeryHot,
    isWindy,
    needsSunscreen
} from "./conditions";
import { isWet, mayBeWet, needsBoots } from "./precipitation";
import { SUN_REACH, pairsOf, spellsOf, wetSpellsOf } from "./spells";
import { isOutAt } from "./wearer";

const figureOf = ({ hours }, field, worst = highest) => ({
    [field]: worst(column(hours, field))
});

const stepsOf = (spells, kind, drawing, field, worst) =>
    spells.map((spell) => ({
        ...spell,
        kind,
        drawing,
        figure: figureOf(spell, field, worst)
    }));

/** Where a spell turns dangerous, its dangerous hours take its place. */
const extremeSpells = (isExtreme, isDangerous, outfit) =>
    spellsOf(isExtreme, outfit)
        .filter(({ hours }) => !hours.some(isDangerous))
        .concat(
            spellsOf(isDangerous, outfit).map((spell) => ({
                ...spell,
                isDangerous: true
            }))
        );

/** The steps that a plan never drops. */
export const hazardSteps = (outfit) => {
    const hot = extremeSpells(isVeryHot, isDangerouslyHot, outfit);
    const cold = extremeSpells(isVeryCold, isDangerouslyCold, outfit);
    return [
        ...stepsOf(hot, "heat", "water", "feelsLikeC"),
        ...stepsOf(cold, "cold", "frost", "feelsLikeC", lowest),
        ...wetSpellsOf(outfit).flatMap((spell) => {
            const drawing = spell.hours.some(needsBoots) ? "boots" : rainCoverOf(outfit);
            return stepsOf([spell], "wet", drawing, "precipProb");
        }),
        ...stepsOf(spellsOf(isGale, outfit), "gale", "wind", "windKph")
    ];
};

export const sunSteps = (outfit) =>
    stepsOf(
        spellsOf(needsSunscreen, outfit, SUN_REACH),
        "sun",
        "sunscreen",
        "uv",
        (indexes) => round(highest(indexes))
    );

export const windSteps = (outfit) => {
    if (outfit.hours.some(isGale)) return [];
    const lasting = spellsOf(isWindy, outfit).filter(
        ({ hours }) => pairsOf(hours, isWindy).length
    );
    return stepsOf(lasting, "wind", "wind", "windKph");
};

export const maybeSteps = (outfit) => {
    if (outfit.hours.some(isWet)) return [];
    const spells = spellsOf(mayBeWet, outfit).map((spell) => ({
        ...spell,
        isFreezing: spell.hours.every(({ tempC }) => tempC <= 0)
    }));
    return stepsOf(spells, "maybe", "cloud", "precipProb");
};

/** The date's wet spells that lie wholly outside the outfit's hours. */
export const outsideSteps = (outfit) => {
    const { day, hours } = outfit;
    const sideOf = (spell) => {
        // In another night's shift, it is neither before leaving nor after coming home.
        if (spell.hours.some(({ time }) => isOutAt(time, day.wearer))) return null;
        return spell.hours[0].at < hours[0].at ? "before" : "after";
    };
    const spells = wetSpellsOf({ ...outfit, hours: day.hoursLeft })
        .filter(({ run }) => !run.some((hour) => hours.includes(hour)))
        .map((spell) => ({ ...spell, side: sideOf(spell) }));
    return stepsOf(spells, "outside", "cloud", "precipProb");
};

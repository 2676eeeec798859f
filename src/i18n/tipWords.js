import {
    fallsText,
    timeText,
    wetText,
    whenAndAgainText,
    whenText,
    withHazard
} from "./spellWords";
import { capitalize } from "./wording";

/** Names an outer layer in both ways that a sentence may need. */
export const layerNames = ({ t, list, itemsInSentence }, { item, extras = [] }) => ({
    layer: t(`layer.${item}`),
    wear: list([t(`wear.${item}`), ...extras.map((id) => itemsInSentence([id]))], "and")
});

const andFrom = (words, text, falls, localTime, day) =>
    words.t("wet.andFrom", {
        text,
        hazard: fallsText(words, falls),
        from: timeText(words, localTime, day)
    });

const earlierText = (words, spells, day) => {
    const [first] = spells;
    if (spells.length === 1)
        return wetText(words, first, whenText(words, first, day), day);
    return words.t("wet.atTimes", {
        fall: fallsText(words, [...new Set(spells.flatMap(({ falls }) => falls))]),
        when: whenText(
            words,
            { ...spells.at(-1), from: first.from, hasBegun: first.hasBegun },
            day
        )
    });
};

const weatherText = (words, { hazard, earlier, spell, next, isDryUntil }, day) => {
    const isGale = hazard.name === "gale";
    if (earlier.length) {
        const falls = isGale ? [spell.falls[0], "gale"] : [hazard.name];
        return andFrom(
            words,
            earlierText(words, earlier, day),
            falls,
            hazard.hour.time,
            day
        );
    }
    const isPlain = spell.falls.length === 1 && !spell.thunder && !isGale;
    if (isPlain && !next && isDryUntil) {
        const from = timeText(words, spell.from, day);
        return words.t("wet.dryUntil", { from, fall: fallsText(words, spell.falls) });
    }
    if (isPlain && next?.falls.join() === spell.falls.join()) {
        return wetText(words, spell, whenAndAgainText(words, spell, next, day), day);
    }
    const text = wetText(words, spell, whenText(words, spell, day), day);
    const told = isGale ? withHazard(words, text, spell, hazard, day) : text;
    return next ? andFrom(words, told, next.falls, next.from, day) : told;
};

const SENTENCES = {
    plain: (words, { key }) => words.t(`tip.${key}`),
    spell: (words, { key, spell, next }, day) =>
        words.t(`tip.${key}`, { when: whenAndAgainText(words, spell, next, day) }),
    layer: (words, tip, day) =>
        words.t(`tip.${tip.key}`, {
            ...layerNames(words, tip),
            time: tip.time && timeText(words, tip.time, day)
        }),
    wet: (words, tip, day) =>
        words.t("wet.tip", {
            weather: weatherText(words, tip, day),
            gear: words.t(`gear.${tip.gear}`)
        })
};

/** A tip as it reads on the screen of `day`. */
export const tipText = (words, tip, day) =>
    capitalize(SENTENCES[tip.kind](words, tip, day));

export const swingText = ({ t, wholeDegrees }, [earlier, later]) => {
    // Of the two figures as they are shown, which in °F is not the difference converted.
    const rise = wholeDegrees(later.feelsLikeC) - wholeDegrees(earlier.feelsLikeC);
    return t(`swing.${rise > 0 ? "rising" : "falling"}.${earlier.name}-${later.name}`, {
        degrees: `${Math.abs(rise)}°`
    });
};

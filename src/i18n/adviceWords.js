// Sentences for what `src/advice` returns. Each takes the user's wording first.

const untilKind = (until) => (until === "midnight" || until === "night" ? until : "time");

/** A plan step shows its start beside it, so its sentence tells only the end. */
const whenOf = (words, spell, omitsStart = spell.isNow) => {
    const kind = untilKind(spell.until);
    const when = words.t(`when.${omitsStart ? "now" : "later"}.${kind}`, {
        from: words.timeInSentence(spell.from),
        until: kind === "time" ? words.timeInSentence(spell.until) : ""
    });
    return spell.againFrom
        ? words.t("when.again", { when, from: words.timeInSentence(spell.againFrom) })
        : when;
};

export const tipText = (words, { key, spell, isDryNow }) => {
    if (!spell) return words.t(`tip.${key}`);
    return key === "rain" && isDryNow
        ? words.t("tip.dryThenRain", { from: words.timeInSentence(spell.from) })
        : words.t(`tip.${key}`, { when: whenOf(words, spell) });
};

export const swingText = (words, { degrees, isRising, earlier, later }) =>
    words.t(`swing.${isRising ? "rising" : "falling"}.${earlier}-${later}`, {
        degrees: words.difference(degrees)
    });

export const changeText = (words, { kind, item, time }) =>
    words.t(`change.${kind}.${item}`, { time: time && words.timeInSentence(time) });

export const stepTime = (words, step) =>
    step.isNow ? words.t("period.now") : words.time(step.from);

export const stepText = (words, step) => {
    if (step.item) {
        const time = step.by && words.timeInSentence(step.by);
        return words.t(`plan.${step.kind}.${step.item}`, { time });
    }
    if (!step.until)
        return words.t(`plan.${step.kind}`, { temp: words.temp(step.feelsLikeC) });
    return words.t(`plan.${step.isAtTimes ? "atTimes." : ""}${step.kind}`, {
        when: whenOf(words, step, true)
    });
};

export const reasonText = (words, reason) => {
    if (reason.kind === "cold") {
        return words.t("reason.cold", { temp: words.temp(reason.dressedForC) });
    }
    const time = words.timeInSentence(reason.time);
    if (reason.kind === "uv") return words.t("reason.uv", { index: reason.index, time });
    return reason.chance === null
        ? words.t(`reason.${reason.precipType}`, { time })
        : words.t("reason.chance", { chance: words.percent(reason.chance), time });
};

/** What the clothes are for, where the header does not already say so. */
export const basisText = (words, { kind, basis }) => {
    const temp = words.temp(basis.feelsLikeC);
    const source = {
        hour: () => words.t("basis.hour", { temp, time: words.time(basis.time) }),
        period: () => words.t("header.feelsLike", { temp }),
        day: () =>
            basis.period
                ? words.t(`basis.${basis.period}`, { temp })
                : words.t("basis.time", { temp, time: words.timeInSentence(basis.time) })
    }[kind]?.();
    const adjustment =
        basis.adjustment &&
        words.t(`basis.${basis.adjustment}`, { temp: words.temp(basis.dressedForC) });
    return [source, adjustment].filter(Boolean).join(" · ");
};

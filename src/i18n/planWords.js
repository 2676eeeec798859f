import { dateOf, twoDigits } from "@/utils/time";

import { timeText, wetText, whenText } from "./spellWords";
import { layerNames } from "./tipWords";
import { capitalize } from "./wording";

// A step shows its start beside it, so its words tell only the end.
const untilText = (words, spell, day) =>
    whenText(words, { ...spell, hasBegun: true }, day);

const openText = (words, key, values, { closesAt }, day) =>
    words.t(`plan.${key}${closesAt ? "Until" : ""}`, {
        ...values,
        when: closesAt && untilText(words, { endsAt: "time", until: closesAt }, day)
    });

const wet = (words, step, day) => wetText(words, step, untilText(words, step, day), day);

const spell = (words, step, day) => {
    const key = step.isDangerous
        ? `dangerous.${step.kind}`
        : step.isFreezing
          ? "maybeSnow"
          : step.kind;
    return words.t(`plan.${key}`, { when: untilText(words, step, day) });
};

const PHRASES = {
    wet,
    outside: (words, step, day) => {
        const text = wet(words, step, day);
        return step.side ? words.t(`plan.${step.side}`, { text }) : text;
    },
    off: (words, step) => words.t("plan.off", layerNames(words, step)),
    on: (words, step, day) => {
        const text = words.t(
            step.isCarried ? "plan.on" : "plan.backOn",
            layerNames(words, step)
        );
        return step.isOpen ? openText(words, "wornOpen", { text }, step, day) : text;
    },
    open: (words, step, day) =>
        openText(words, "open", layerNames(words, step), step, day),
    warmer: (words, step, day) =>
        words.t(step.isInstead ? "tip.instead" : "plan.take", {
            ...layerNames(words, step),
            time: timeText(words, step.from, day)
        })
};

export const stepText = (words, step, day) =>
    capitalize((PHRASES[step.kind] ?? spell)(words, step, day));

/** The time, and under it the weekday if that is not the screen's. */
export const stepTime = (words, { isNow, from }, day) => {
    if (isNow) return words.t("forecast.nowShort");
    const weekday = dateOf(from) !== day.date && words.date(dateOf(from), "weekdayShort");
    return [words.time(from), weekday].filter(Boolean).join("\n");
};

const FIGURES = {
    feelsLikeC: ({ t, temp }, celsius) => t("figure.feels", { temp: temp(celsius) }),
    downToC: ({ t, temp }, celsius) => t("figure.downTo", { temp: temp(celsius) }),
    precipProb: ({ percent }, chance) => (chance === null ? "" : percent(chance)),
    windKph: ({ speed }, kph) => speed(kph),
    uv: ({ uvIndex }, index) => uvIndex(index)
};

export const stepFigure = (words, { figure }) => {
    const [[field, value]] = Object.entries(figure);
    return FIGURES[field](words, value);
};

export const extremesText = (words, { coldest, warmest }, day) => {
    const [cold, warm] = [coldest, warmest].map((hour) => words.temp(hour.feelsLikeC));
    if (cold === warm) return words.t("plan.steady", { temp: cold });
    const [coldTime, warmTime] = [coldest, warmest].map(({ time }) =>
        timeText(words, time, day)
    );
    return words.t("plan.extremes", { cold, coldTime, warm, warmTime });
};

export const ownHoursText = ({ t, shortClock }, { leaveHour, homeHour }) => {
    const [from, until] = [leaveHour, homeHour].map((hour) =>
        shortClock(`${twoDigits(hour)}:00`)
    );
    return t(homeHour ? "ownHours.time" : "ownHours.midnight", { from, until });
};

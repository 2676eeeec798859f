import { nowOutfit } from "@/advice/outfits";
import { dayPlan } from "@/advice/plan";
import { stepText, stepTime } from "@/i18n/adviceWords";

import { dayAt, during, inSeoul, wordingOf } from "./weather";

const words = wordingOf();

/** The plan as it is read, for someone in the outfit that `dress(day)` gives. */
export const planLinesOf = (day, dress) =>
    dayPlan(day, dress(day)).map(
        (step) => `${stepTime(words, step)} ${stepText(words, step)}`
    );

export const planAt = (clock, spans) =>
    planLinesOf(dayAt(inSeoul(clock), during(...spans)), nowOutfit);

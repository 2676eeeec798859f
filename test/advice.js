import { byReason } from "@/advice/accessories";
import { firstOutfit } from "@/advice/outfits";
import { planOf } from "@/advice/plan";
import { tipOf } from "@/advice/tips";
import { reasonText } from "@/i18n/outfitWords";
import { stepText, stepTime } from "@/i18n/planWords";
import { tipText } from "@/i18n/tipWords";

import { dayAt, during, inSeoul, wordingOf } from "./weather";

// Advice as it is read in English. `spans` are those of `during`.

const words = wordingOf();

export const dayWith = (clock, spans, options) =>
    dayAt(inSeoul(clock), during(...spans), options);
export const outfitAt = (...scene) => firstOutfit(dayWith(...scene));
export const tomorrowWith = (spans, options) =>
    dayWith("21:00", spans, { offset: 1, ...options });

export const tipLine = (outfit) => tipText(words, tipOf(outfit), outfit.day);

export const planLines = (outfit) =>
    planOf(outfit).map((step) =>
        [stepTime, stepText]
            .map((part) => part(words, step, outfit.day))
            .join(" ")
            .replace("\n", " ")
    );

export const planAt = (...scene) => planLines(outfitAt(...scene));

export const reasonLines = (outfit) =>
    byReason(outfit).map(
        ({ ids, reason }) => `${ids.join(" ")}: ${reasonText(words, reason, outfit.day)}`
    );

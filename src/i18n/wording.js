import { ITEMS } from "@/advice/wardrobe";

import { LANGUAGES } from "./languages";
import numberWords from "./numberWords";
import timeWords from "./timeWords";
import { translatorFor, usableLanguage } from "./translator";

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Everything needed to word a fact for one user. */
export default function createWording({ language: wanted, unit, ...habits }) {
    const language = usableLanguage(wanted);
    const t = translatorFor(language);
    const item = (id) => t(ITEMS[id].labelKey);
    const series = (parts) => parts.filter(Boolean).join(t("list.separator"));
    const itemsInSentence = (ids) => series(ids.map((id) => item(id).toLowerCase()));

    return {
        t,
        language,
        ...numberWords(t, unit),
        ...timeWords(t, { locale: LANGUAGES[language].dates, ...habits }),
        item,
        series,
        itemsInSentence,
        items: (ids) => capitalize(itemsInSentence(ids)),
        /** "a, b and c", with `conjunction` "and" or "or". */
        list: (parts, conjunction) =>
            parts.length < 2
                ? series(parts)
                : t(`list.${conjunction}`, {
                      first: series(parts.slice(0, -1)),
                      last: parts.at(-1)
                  })
    };
}

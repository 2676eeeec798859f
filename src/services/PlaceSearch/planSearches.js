import { fold, toKatakana } from "./fold";

const COMMA = /[,、]/;
// Half an emoji cannot be put in an address, and a whole one names no town.
const BLANKS = /[\s\u0000-\u001f\u200b-\u200f\ud800-\udfff\ufe0f]+/g;
const HANGUL = /[\u1100-\u11ff\uac00-\ud7af]/;
const KANA = /[\u3041-\u30fa]/;
const HAN = /[\u3400-\u9fff]/;
const CYRILLIC = /[\u0400-\u04ff]/;
const CITY_SUFFIX = / ?(市|특별시|광역시|시)$/;
const SAINT = /^st(e?)(\. ?|[ -])/i;

// The provider searches only the names of the language that it is given.
const languageOf = (name, appLanguage) => {
    if (HANGUL.test(name)) return "ko";
    if (KANA.test(name)) return "ja";
    if (HAN.test(name)) return appLanguage === "ja" ? "ja" : "zh";
    if (CYRILLIC.test(name)) return "ru";
    return ["es", "fr"].includes(appLanguage) ? appLanguage : "en";
};

const isAnswerable = ({ name }) => name.length > 1 && fold(name) !== "";

const secondGuesses = ({ name, area }) => {
    const respelled = toKatakana(name)
        .replace(CITY_SUFFIX, "")
        .replace(SAINT, "Saint$1 ");
    if (respelled !== name) return [{ name: respelled, area }];

    // "London Ontario"
    const lastSpace = name.lastIndexOf(" ");
    if (area || lastSpace < 0) return [];
    return [
        { name: name.slice(0, lastSpace), area: name.slice(lastSpace), strict: true }
    ];
};

/**
 * What to ask the provider, until one search finds a town: at most two
 * `{ name, language, area, strict }`. The provider cannot be trusted with "Paris, France",
 * so the `area` is kept back to rank by or, in a `strict` search, to filter by.
 */
export default function planSearches(query, appLanguage) {
    const [name, ...areas] = query.normalize("NFKC").replace(BLANKS, " ").split(COMMA);
    const asTyped = { name: name.trim(), area: areas.join(" ").trim() };
    return [asTyped, ...secondGuesses(asTyped)]
        .filter(isAnswerable)
        .map((search) => ({ ...search, language: languageOf(search.name, appLanguage) }));
}

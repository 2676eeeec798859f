import { fold } from "./fold";
import { joinings, respell, romanisations } from "./spellings";

const MAX_AREA_WORDS = 3;
const COMMA = /[,、]/;
const DASHES = /[\u2010-\u2015]/g;
// Half an emoji cannot be put in an address, and a whole one names no town.
const BLANKS = /[\s\u0000-\u001f\u200b-\u200f\u202a-\u202e\ud800-\udfff\ufe0f]+/g;
const HANGUL = /[\u1100-\u11ff\uac00-\ud7af]/;
const KANA = /[\u3041-\u30fa]/;
const HAN = /[\u3400-\u9fff]/;
const CYRILLIC = /[\u0400-\u04ff]/;
const NOT_LATIN = ["ko", "ja", "zh", "ru"];
const KOREA = ["KR", "KP"];

const unique = (values) => [...new Set(values.filter(Boolean))];

// The provider searches only the names of the language that it is given.
const languagesOf = (name, { language, phoneLanguage }) => {
    if (HANGUL.test(name)) return ["ko"];
    if (KANA.test(name)) return ["ja"];
    if (HAN.test(name)) return [language === "ja" ? "ja" : "zh"];
    const latin = ["es", "fr"].includes(language) ? language : "en";
    return unique([
        CYRILLIC.test(name) ? "ru" : latin,
        !NOT_LATIN.includes(phoneLanguage) && phoneLanguage
    ]);
};

// With no comma, the last words may be an area: "London Ontario". Korean has it first.
const splitsOf = (name) => {
    const words = name.split(" ");
    const part = (...range) => words.slice(...range).join(" ");
    if (words.length === 1) return [];
    const areaLast = Array.from(
        { length: Math.min(MAX_AREA_WORDS, words.length - 1) },
        (_, index) => ({
            name: part(0, -1 - index),
            area: part(-1 - index),
            strict: true
        })
    );
    const areaFirst = { name: part(-1), area: part(0, -1) };
    return HANGUL.test(name) ? [...areaLast, areaFirst] : areaLast;
};

const isAnswerable = (name) => name.length > 1 && fold(name) !== "";

const roundsFor = (reading, languages) => {
    const respelled = respell(reading.name);
    const names = reading.strict
        ? [reading.name, respelled]
        : [reading.name, respelled, ...joinings(respelled)];
    const inOwnScript = unique(names)
        .filter(isAnswerable)
        .map((name) =>
            languagesOf(name, languages).map((language) => ({
                ...reading,
                name,
                language
            }))
        );
    const romanised = unique(romanisations(respelled)).map((name) => ({
        ...reading,
        name,
        language: "en",
        countries: KOREA
    }));
    return romanised.length > 0 ? [...inOwnScript, romanised] : inOwnScript;
};

/**
 * What to ask the provider: rounds of `{ name, language, area, strict, countries }`, to
 * be tried in turn. The provider cannot be trusted with "Paris, France", so the `area` is
 * kept back to rank by or, in a `strict` search, to filter by.
 */
export default function planSearches(query, languages) {
    const [name, ...areas] = query
        .normalize("NFKC")
        .replace(BLANKS, " ")
        .replace(DASHES, "-")
        .split(COMMA);
    const asTyped = { name: name.trim(), area: areas.join(" ").trim() };
    return [asTyped, ...(asTyped.area ? [] : splitsOf(asTyped.name))].flatMap((reading) =>
        roundsFor(reading, languages)
    );
}

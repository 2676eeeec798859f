import { tipOf } from "@/advice/tips";

import { outfitAt } from "@test/advice";
import { RAIN, wordingOf } from "@test/weather";

import en from "./en";
import { LANGUAGES, LANGUAGE_CODES, preferredLanguage } from "./languages";
import { tipText } from "./tipWords";
import { loadLanguage } from "./translator";

// From Unicode's plural rules, since the phones have no Intl.PluralRules to ask.
const PLURAL_FORMS = {
    en: ["one", "other"],
    ko: ["other"],
    ja: ["other"],
    "zh-Hans": ["other"],
    es: ["one", "many", "other"],
    fr: ["one", "many", "other"]
};
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const NAMES = /Open-Meteo\.com|GeoNames|Roboto|Feather|CC BY|UV|IP|km\/h|km|mph/g;

const flatten = (texts, prefix = "") =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === "string"
            ? [[prefix + key, value]]
            : flatten(value, `${prefix}${key}.`)
    );

// Read from the files, because the translator hides a gap behind English.
const textsOf = async (code) =>
    flatten(code === "en" ? en : (await LANGUAGES[code].load()).default);

const placeholdersOf = (text) => [...new Set(text.match(PLACEHOLDER))].sort();
const at = (clock) => `2026-06-12T${clock}+09:00`;

beforeAll(() => Promise.all(LANGUAGE_CODES.map(loadLanguage)));

describe.each(LANGUAGE_CODES)("the texts of %s", (code) => {
    const english = new Map(flatten(en));

    test("have the English keys, in the language's own plural forms", async () => {
        const expected = [...english.keys()].flatMap((key) =>
            PLURAL_SUFFIX.test(key)
                ? PLURAL_FORMS[code].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
                : key
        );
        const keys = (await textsOf(code)).map(([key]) => key);
        expect(keys.sort()).toEqual([...new Set(expected)].sort());
    });

    test("have the English placeholders", async () => {
        for (const [key, text] of await textsOf(code)) {
            const original = english.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
            expect({ [key]: placeholdersOf(text) }).toEqual({
                [key]: placeholdersOf(original)
            });
        }
    });
});

test.each(["ko", "ja", "zh-Hans"])("%s has no English but names", async (code) => {
    const withEnglish = (await textsOf(code))
        .filter(([key]) => !key.startsWith("format."))
        .filter(([, text]) =>
            /[a-z]/i.test(text.replace(PLACEHOLDER, "").replace(NAMES, ""))
        );
    expect(withEnglish).toEqual([]);
});

test("French has a no-break space before : ? ! and %", async () => {
    const breakable = (await textsOf("fr")).filter(
        ([key, text]) => !key.startsWith("format.") && /[^\u00a0][:?!%]/.test(text)
    );
    expect(breakable).toEqual([]);
});

test.each([
    [["zh-CN"], "zh-Hans"],
    [["es-MX"], "es"],
    [["fr-CA"], "fr"],
    [["de-DE"], "en"],
    [["de-DE", "ja-JP", "en-US"], "ja"]
])("a phone set to %j gets %s", (tags, expected) => {
    const locales = tags.map((languageTag) => ({
        languageTag,
        languageCode: languageTag.split("-")[0]
    }));
    expect(preferredLanguage(locales)).toBe(expected);
});

test.each([
    ["en", "13:05", "1:05 PM"],
    ["ko", "13:05", "오후 1:05"],
    ["ja", "13:05", "午後1:05"],
    ["ja", "12:12", "午後0:12"],
    ["ja", "00:30", "午前0:30"],
    ["zh-Hans", "13:05", "下午1:05"],
    ["zh-Hans", "12:00", "中午12:00"],
    ["es", "13:05", "1:05 p.m."]
])("in %s, %s on a 12-hour clock reads %s", (language, clock, expected) => {
    expect(wordingOf({ language, uses24Hours: false }).clock(clock)).toBe(expected);
});

test.each(LANGUAGE_CODES)("in %s, a 24-hour clock reads 13:05", (language) => {
    expect(wordingOf({ language, uses24Hours: true }).clock("13:05")).toBe("13:05");
});

test("French never breaks a range across two lines", () => {
    expect(wordingOf({ language: "fr" }).range(9, 25)).toBe("9°\u00a0à\u00a025°");
});

test.each(LANGUAGE_CODES)(
    "in %s, Morning and Tomorrow have different names",
    (language) => {
        const { t } = wordingOf({ language });
        expect(t("period.morning")).not.toBe(t("tab.tomorrow"));
    }
);

test("a Korean count of 1 stays Korean", () => {
    expect(wordingOf({ language: "ko" }).spokenTemp(1)).toBe("1도");
});

test("French keeps its apostrophes, also in a text set into another", () => {
    const words = wordingOf({ language: "fr" });
    const outfit = outfitAt("09:00", [[9, 23, RAIN]]);
    expect(tipText(words, tipOf(outfit), outfit.day)).toBe(
        "Pluie jusqu'à minuit\u00a0: prenez un parapluie."
    );
});

test.each([
    ["01:00", true, "la 1:00"],
    ["02:00", true, "las 2:00"],
    ["13:00", true, "las 13:00"],
    ["13:00", false, "la 1:00 p.m."],
    ["12:00", false, "las 12:00 p.m."]
])("in a Spanish sentence, %s (24-hour: %s) is %s", (clock, uses24Hours, expected) => {
    const words = wordingOf({ language: "es", uses24Hours });
    expect(words.timeInSentence(at(clock))).toBe(expected);
});

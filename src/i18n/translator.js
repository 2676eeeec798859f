import "./pluralRules";

import { lruMemoize } from "@reduxjs/toolkit";
import { createInstance } from "i18next";

import en from "./en";
import { LANGUAGES } from "./languages";

const MOST_REMEMBERED = 2000;

const i18next = createInstance();

// English is built in, so that there is always a language to explain a failure in.
i18next.init({
    lng: "en",
    fallbackLng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // React Native draws text as text; escaping would turn l'après-midi into HTML.
    interpolation: { escapeValue: false }
});

const isLoaded = (code) => i18next.hasResourceBundle(code, "translation");

export const loadLanguage = async (code) => {
    if (isLoaded(code)) return;
    const { default: texts } = await LANGUAGES[code].load();
    i18next.addResourceBundle(code, "translation", texts);
};

/** One `t` for each language, so that a change of unit redraws no plain label. */
const translatorOf = lruMemoize((code) => {
    const translate = i18next.getFixedT(code);
    // A look-up is slow without a JIT, and screens ask for the same texts again and again.
    const texts = new Map();
    return (key, values) => {
        const id = values ? key + JSON.stringify(values) : key;
        if (texts.size > MOST_REMEMBERED) texts.clear();
        if (!texts.has(id)) texts.set(id, translate(key, values));
        return texts.get(id);
    };
});

/** English stands in for a language that is not loaded. */
export const usableLanguage = (code) => (code && isLoaded(code) ? code : "en");

export const translatorFor = (code) => translatorOf(usableLanguage(code));

import "intl-pluralrules";

import { lruMemoize } from "@reduxjs/toolkit";
import { createInstance } from "i18next";

import en from "./en";
import { LANGUAGES } from "./languages";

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

export const isLoaded = (code) => i18next.hasResourceBundle(code, "translation");

export const loadLanguage = async (code) => {
    if (isLoaded(code)) return;
    const { default: texts } = await LANGUAGES[code].load();
    i18next.addResourceBundle(code, "translation", texts);
};

// One `t` for each language, so that a change of unit redraws no plain label.
export const translatorFor = lruMemoize((code) => i18next.getFixedT(code));

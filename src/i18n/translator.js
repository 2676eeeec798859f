import "intl-pluralrules";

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

export const loadLanguage = async (code) => {
    if (i18next.hasResourceBundle(code, "translation")) return;
    const { default: texts } = await LANGUAGES[code].load();
    i18next.addResourceBundle(code, "translation", texts);
};

export const translatorFor = (code) => i18next.getFixedT(code);

/** `name` is the language's own; `dates` is moment's code for it. */
export const LANGUAGES = {
    en: { name: "English", dates: "en" },
    ko: { name: "한국어", dates: "ko", load: () => import("./ko") },
    ja: { name: "日本語", dates: "ja", load: () => import("./ja") },
    "zh-Hans": { name: "简体中文", dates: "zh-cn", load: () => import("./zh-Hans") },
    es: { name: "Español", dates: "es", load: () => import("./es") },
    fr: { name: "Français", dates: "fr", load: () => import("./fr") }
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** The first of the phone's languages that the app speaks, whatever its region. */
export const preferredLanguage = (locales) =>
    locales
        .map(({ languageCode }) => (languageCode === "zh" ? "zh-Hans" : languageCode))
        .find((code) => LANGUAGE_CODES.includes(code)) ?? "en";

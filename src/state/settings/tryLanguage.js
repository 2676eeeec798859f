import { loadLanguage } from "@/i18n/translator";
import { logError } from "@/utils/log";

/** Loads a language's texts, and tells whether it could. */
export default async function tryLanguage(code) {
    try {
        await loadLanguage(code);
        return true;
    } catch (error) {
        logError("loading a language", error);
        return false;
    }
}

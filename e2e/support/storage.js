import { SEOUL } from "./places";

const PREFIX = "outfit/";

export const record = (data, version = 1) => JSON.stringify({ version, data });

/** The stored texts of someone who has been through onboarding, by record name. */
export const onboarded = ({ places = [SEOUL], ...settings } = {}) => ({
    places: record(places),
    settings: record({ onboarded: true, activeLocationId: places[0]?.id, ...settings })
});

/** Puts `texts` in storage before the first launch, and leaves later launches alone. */
export const seedStorage = (page, texts) =>
    page.addInitScript(
        ([prefix, entries]) => {
            if (location.protocol !== "http:" || sessionStorage.isSeeded) return;
            sessionStorage.isSeeded = true;
            for (const [name, text] of entries) localStorage.setItem(prefix + name, text);
        },
        [PREFIX, Object.entries(texts)]
    );

export const readStored = (page, name) =>
    page.evaluate((key) => localStorage.getItem(key), PREFIX + name);

export const writeStored = (page, name, text) =>
    page.evaluate((entry) => localStorage.setItem(...entry), [PREFIX + name, text]);

/** Takes up every character that is left of the browser's quota. */
export const fillStorage = (page) =>
    page.evaluate(() => {
        let filler = "";
        for (let size = 2 ** 23; size >= 1; size /= 2) {
            try {
                localStorage.setItem("filler", filler + "x".repeat(size));
                filler += "x".repeat(size);
            } catch (error) {
                if (error.name !== "QuotaExceededError") throw error;
            }
        }
    });

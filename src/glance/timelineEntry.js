import { rateUv } from "@/advice/conditions";
import { dayOf } from "@/advice/dayOverview";
import { nowOutfit, periodOutfit } from "@/advice/outfits";
import { isStale } from "@/advice/outlook";
import { skyOfHour } from "@/advice/sky";
import { ITEMS, garmentsOf, mainItem } from "@/advice/wardrobe";
import { isPremiumAt } from "@/state/entitlement/premium";
import { uvColors } from "@/utils/theme";

const SKY_EMOJI = {
    clear: "☀️",
    partlyCloudy: "⛅",
    cloudy: "☁️",
    fog: "🌫️",
    rain: "🌧️",
    snow: "🌨️",
    mix: "🌨️",
    thunder: "⛈️",
    unknown: "🌡️"
};
const NIGHT_EMOJI = { clear: "🌙", partlyCloudy: "☁️" };

/** An entry that asks to open the app. Widgets take no null, so unused fields are empty. */
export const messageEntry = (at, { t }) => ({
    at,
    message: t("notice.openApp"),
    shortMessage: t("glance.openShort"),
    temperature: "",
    sky: "",
    emoji: "",
    item: "",
    outfit: [],
    periods: [],
    uv: "",
    uvColor: "",
    premiumLine: "",
    stale: "",
    sample: "",
    attribution: "",
    label: t("notice.openApp")
});

export const outfitEntry = (at, outlook, { snapshot, settings, entitlement, words }) => {
    const { t } = words;
    const { present } = outlook;
    const day = dayOf(outlook, outlook.today, settings);
    const outfit = nowOutfit(day);
    const ids = [...garmentsOf(outfit), ...outfit.accessories.map(({ id }) => id)];
    const shown = (id) => ({ emoji: ITEMS[id].emoji, item: words.item(id) });
    const { condition, isDay } = skyOfHour(present);
    const uv = rateUv(present.uv);
    const isPremium = isPremiumAt(entitlement, at);
    const stale = isStale(snapshot, at) ? t("glance.stale") : "";
    const sample = snapshot.source === "sample" ? t("source.sample") : "";

    return {
        at,
        message: "",
        shortMessage: "",
        temperature: words.temp(present.tempC),
        sky: (!isDay && NIGHT_EMOJI[condition]) || SKY_EMOJI[condition],
        ...shown(mainItem(outfit)),
        outfit: ids.map(shown),
        periods: (isPremium ? day.periods : []).map(({ name, feelsLikeC }) => ({
            name: t(`period.${name}`),
            temperature: words.temp(feelsLikeC),
            ...shown(mainItem(periodOutfit(day, name)))
        })),
        uv: isPremium ? words.uvBadge(uv) : "",
        uvColor: isPremium ? uvColors[uv.band] : "",
        premiumLine: isPremium ? "" : t("glance.premium"),
        stale,
        sample,
        attribution: t(`source.${snapshot.source}`),
        label: words.series([
            words.spokenTemp(present.tempC),
            words.items(ids),
            stale,
            sample
        ])
    };
};

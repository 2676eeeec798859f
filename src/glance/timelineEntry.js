import { rateUv } from "@/advice/conditions";
import { dayOf } from "@/advice/day";
import { firstOutfit, periodOutfit } from "@/advice/outfits";
import { isStale } from "@/advice/outlook";
import { skyOfHour } from "@/advice/sky";
import { ITEMS, itemsOf, mainItem } from "@/advice/wardrobe";
import { isPremiumAt } from "@/state/entitlement/premium";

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
    line: t("glance.openShort"),
    place: "",
    temperature: "",
    sky: "",
    emoji: "",
    item: "",
    outfit: [],
    periods: [],
    uv: "",
    uvBand: "",
    premiumLine: "",
    mark: "",
    attribution: "",
    label: t("notice.openApp")
});

/** `mark` says that the weather is a sample or out of date; every surface draws it. */
export const outfitEntry = (at, outlook, scene) => {
    const { snapshot, wearer, entitlement, words, placeName } = scene;
    const { t } = words;
    const { present } = outlook;
    const day = dayOf(outlook, outlook.today, wearer);
    const outfit = firstOutfit(day);
    if (!outfit) return messageEntry(at, words);
    const ids = itemsOf(outfit);
    const shown = (id) => ({ emoji: ITEMS[id].emoji, item: words.item(id) });
    const { condition, isDay } = skyOfHour(present);
    const uv = rateUv(present.uv);
    const isPremium = isPremiumAt(entitlement, at);
    const isSample = snapshot.source === "sample";
    const source = t(`source.${snapshot.source}`);
    const mark = words.series([
        isSample && source,
        isStale(snapshot, at) && t("glance.stale")
    ]);
    const main = shown(mainItem(outfit));
    const temperature = words.temp(present.tempC);

    return {
        at,
        message: "",
        // One line is cut off early, so a mark takes the place of the item's name.
        line: `${main.emoji} ${temperature} ${mark || main.item}`,
        place: placeName,
        temperature,
        sky: (!isDay && NIGHT_EMOJI[condition]) || SKY_EMOJI[condition],
        ...main,
        outfit: ids.map(shown),
        periods: (isPremium ? day.periods : []).map(({ name, feelsLikeC }) => ({
            name: t(`period.${name}`),
            temperature: t("figure.feels", { temp: words.temp(feelsLikeC) }),
            ...shown(mainItem(periodOutfit(day, name)))
        })),
        uv: isPremium ? words.uvBadge(uv) : "",
        uvBand: isPremium ? uv.band : "",
        premiumLine: isPremium ? "" : t("glance.premium"),
        mark,
        attribution: isSample ? "" : source,
        label: words.series([words.spokenTemp(present.tempC), words.items(ids), mark])
    };
};

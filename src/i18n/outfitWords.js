import { fallOf } from "@/advice/precipitation";
import { round } from "@/utils/numbers";

import { timeText } from "./spellWords";
import { capitalize } from "./wording";

/** Why an accessory is listed, as it reads on the screen of `day`. */
export const reasonText = (words, { kind, hour }, day) => {
    const { t } = words;
    if (kind === "cold") return t("reason.cold");
    const when =
        hour === day.outlook.present
            ? t("reason.now")
            : t("reason.at", { time: timeText(words, hour.time, day) });
    if (kind === "uv") return t("reason.uv", { index: round(hour.uv), when });

    const key =
        kind === "underfoot" ? kind : hour.precipProb === null ? "fall" : "chance";
    const values = {
        fall: t(`fall.${fallOf(hour)}`),
        chance: words.percent(hour.precipProb),
        when
    };
    return capitalize(t(`reason.${key}`, values));
};

/** What the clothes are for; null where the header already says so. */
export const basisText = (words, { kind, basis, day }) => {
    const { weather, dressedForC, adjustment } = basis;
    const isPresent = weather === day.outlook.present;
    if (isPresent && !adjustment) return null;

    const source = kind !== "day" || isPresent ? "plain" : (weather.name ?? "time");
    const text = words.t(`basis.${source}`, {
        temp: words.temp(dressedForC),
        time: weather.time && timeText(words, weather.time, day)
    });
    return adjustment ? words.t(`basis.${adjustment}`, { text }) : text;
};

import { round } from "@/utils/numbers";

const UNKNOWN = "–";
const KM_PER_MILE = 1.609344;

/** Temperatures arrive in °C and leave in the user's unit. */
export default function numberWords(t, unit) {
    const scale = (celsius) => (unit === "F" ? celsius * 1.8 : celsius);
    const wholeDegrees = (celsius) => round(scale(celsius) + (unit === "F" ? 32 : 0));
    const temp = (celsius) => (celsius === null ? UNKNOWN : `${wholeDegrees(celsius)}°`);
    const spokenTemp = (celsius) =>
        celsius === null ? t("unknown") : t("degrees", { count: wholeDegrees(celsius) });
    const percent = (value) => (value === null ? UNKNOWN : t("percent", { value }));

    return {
        wholeDegrees,
        temp,
        spokenTemp,
        difference: (celsius) => `${round(scale(celsius))}°`,
        range: (from, to) =>
            temp(from) === temp(to)
                ? temp(to)
                : t("range.temps", { from: temp(from), to: temp(to) }),
        spokenRange: (from, to) =>
            t("range.words", { from: spokenTemp(from), to: spokenTemp(to) }),
        speed: (kph) =>
            unit === "F"
                ? t("speed.mph", { value: round(kph / KM_PER_MILE) })
                : t("speed.kph", { value: round(kph) }),
        percent,
        spokenChance: (value) =>
            value === null ? null : t("forecast.chance", { chance: percent(value) }),
        uvIndex: (index) => t("uv.index", { index: index ?? UNKNOWN }),
        uvBadge: ({ index, band }) => t(`uv.${band}`, { index: index ?? UNKNOWN })
    };
}

import { round } from "@/utils/numbers";

const UNKNOWN = "–";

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
        range: (from, to) => {
            if (temp(from) === temp(to)) return temp(to);
            // A dash beside a minus sign cannot be read.
            return wholeDegrees(from) < 0
                ? t("range.words", { from: temp(from), to: temp(to) })
                : t("range.dash", { from: wholeDegrees(from), to: temp(to) });
        },
        spokenRange: (from, to) =>
            t("range.words", { from: spokenTemp(from), to: spokenTemp(to) }),
        percent,
        spokenChance: (value) =>
            value === null ? null : t("forecast.chance", { chance: percent(value) }),
        uvIndex: (index) => t("uv.index", { index: index ?? UNKNOWN }),
        uvBadge: ({ index, band }) => t(`uv.${band}`, { index: index ?? UNKNOWN })
    };
}

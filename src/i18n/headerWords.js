const comparisonText = (words, { change, present }) =>
    change &&
    words.t(`header.${present ? "yesterday" : "today"}.${change.trend}`, {
        degrees: words.difference(change.degrees)
    });

const nowLines = (t, { present, airRange: [low, high] }, temp) => ({
    temperature: temp(present.tempC),
    feels: t("header.feelsLike", { temp: temp(present.feelsLikeC) }),
    range: t("header.highAndLow", { high: temp(high), low: temp(low) })
});

const dayLines = (t, { airRange: [low, high], feelsRange }, temp, range) => ({
    temperature: temp(high),
    feels: t("header.feels", { range: range(...feelsRange) }),
    range: t("header.low", { temp: temp(low) })
});

/** The lines of a day's header, and in `spoken` as a screen reader should say them. */
export const headerLines = (words, header) => {
    const linesOf = header.present ? nowLines : dayLines;
    return {
        ...linesOf(words.t, header, words.temp, words.range),
        spoken: linesOf(words.t, header, words.spokenTemp, words.spokenRange),
        caption: header.present ? null : words.t("header.highLabel"),
        comparison: comparisonText(words, header)
    };
};

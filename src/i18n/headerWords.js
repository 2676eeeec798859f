const comparisonText = (words, { trend, degrees }, against) =>
    words.t(`header.${against}.${trend}`, { degrees: words.difference(degrees) });

const nowLines = ({ t, temp, spokenTemp }, { tempC, feelsLikeC }) => ({
    feels: t("header.feelsLike", { temp: temp(feelsLikeC) }),
    spokenFeels: t("header.feelsLike", { temp: spokenTemp(feelsLikeC) }),
    spokenTemperature: spokenTemp(tempC)
});

const dayLines = (words, { tempC, minC, feelsFromC, feelsToC }) => {
    const feels = (temp, range) =>
        words.t("header.lowAndFeels", {
            low: temp(minC),
            range: range(feelsFromC, feelsToC)
        });
    return {
        feels: feels(words.temp, words.range),
        spokenFeels: feels(words.spokenTemp, words.spokenRange),
        spokenTemperature: words.t("header.high", { temp: words.spokenTemp(tempC) })
    };
};

/** The lines of a day's header, each also as a screen reader should say it. */
export const headerLines = (words, header, isNow) => ({
    ...(isNow ? nowLines : dayLines)(words, header),
    comparison:
        header.change &&
        comparisonText(words, header.change, isNow ? "yesterday" : "today")
});

import { capitalize } from "./wording";

const daysOf = (words, dates, today) =>
    words.list(
        dates.map((date) => words.dayInSentence(date, today)),
        "and"
    );

// A list of three coats is too much to read half awake.
const laterWear = ({ t, list }, { laterItems, nearestItem, isLighter }) => {
    const wear = (item) => t(`week.wear.${item}`);
    return laterItems.length < 3
        ? list(laterItems.map(wear), "or")
        : t(isLighter ? "week.orLighter" : "week.orWarmer", { wear: wear(nearestItem) });
};

const clothesSentence = (words, { clothes, isWholeWeek }, today) => {
    const { t } = words;
    if (clothes.kind === "mixed") return t("week.mixed");

    const weather = t(`week.weather.${clothes.item}`);
    if (clothes.kind === "mostly") return t("week.mostly", { weather });
    if (clothes.kind === "steady") {
        return t(isWholeWeek ? "week.steady" : "week.steadyAsKnown", { weather });
    }

    const { firstDate, lastEvenDate, laterDates, lastsTheWeek } = clothes;
    const name = (date) => words.dayInSentence(date, today);
    const values = { weather, wear: laterWear(words, clothes), day: name(firstDate) };
    if (!lastsTheWeek) {
        return t("week.thenOn", { ...values, days: daysOf(words, laterDates, today) });
    }
    const from = name(laterDates[0]);
    return lastEvenDate && lastEvenDate !== firstDate
        ? t("week.untilThen", { ...values, day: name(lastEvenDate) })
        : t("week.thenFrom", { ...values, from });
};

const wetSentence = (words, { wet, isWholeWeek }, today) => {
    if (!wet) return null;
    const { t } = words;
    if (!wet.length) return t("week.dry");
    const kinds = wet.map(({ type, dates, isEveryDay }) =>
        t(`week.wet.${type}`, {
            days:
                isWholeWeek && isEveryDay
                    ? t("week.everyDay")
                    : daysOf(words, dates, today)
        })
    );
    return t("week.wetDays", { kinds: kinds.join(t("list.clauseSeparator")) });
};

export const weekText = (words, summary, today) =>
    [clothesSentence(words, summary, today), wetSentence(words, summary, today)]
        .filter(Boolean)
        .map(capitalize)
        .join(words.t("list.sentenceSeparator"));

/** What a Forecast row's icon and chance show, for a screen reader. */
export const spokenSky = (words, { sky, precipProb }) =>
    words.series([words.t(`sky.${sky.condition}`), words.spokenChance(precipProb)]);

/** What a Forecast row's bar shows, for a screen reader. */
export const spokenTemperatures = ({ t, series, spokenTemp, spokenRange }, row) =>
    series([
        t("header.low", { temp: spokenTemp(row.minC) }),
        t("header.high", { temp: spokenTemp(row.maxC) }),
        row.feelsDifferent &&
            t("header.feels", { range: spokenRange(row.feelsMinC, row.feelsMaxC) })
    ]);

import { fallsText } from "./spellWords";
import { capitalize } from "./wording";

const WEEK_DAYS = 5;

const daysText = (words, dates, today) =>
    dates.length === WEEK_DAYS
        ? words.t("week.everyDay")
        : words.list(
              dates.map((date) => words.dayInSentence(date, today)),
              "and"
          );

const changeSentence = (words, { kind, date, degrees, item }, today) => {
    const { t } = words;
    const text = t(`week.${kind}.${degrees > 0 ? "warmer" : "colder"}`, {
        day: words.dayInSentence(date, today),
        degrees: words.difference(Math.abs(degrees))
    });
    return item
        ? t("week.withItem", { text, wear: t(`wear.${item}`) })
        : t("week.sentence", { text });
};

const steadySentence = ({ t }, { isWholeWeek, steadyItem }) => {
    if (!isWholeWeek) return t("week.steadyAsKnown");
    return steadyItem
        ? t("week.steady", { weather: t(`week.weather.${steadyItem}`) })
        : t("week.steadyPlain");
};

/** "today and Friday, and overnight into Sunday" */
const wetDaysText = (words, wetDays, today) =>
    ["out", "overnight", "outside"]
        .flatMap((when) => {
            const dates = wetDays
                .filter((day) => day.when === when)
                .map(({ date }) => date);
            if (!dates.length) return [];
            const days = daysText(words, dates, today);
            return when === "out" ? days : words.t(`week.${when}`, { days });
        })
        .reduce((first, last) => words.t("week.also", { first, last }));

// A day whose plan says "Showers possible" is no part of a promised dry week.
const drySentence = (words, { showeryDates, isDry }, today) =>
    showeryDates.length
        ? words.t("week.showery", { days: daysText(words, showeryDates, today) })
        : isDry && words.t("week.dry");

const wetSentence = (words, { wetDays }, today) => {
    const { t } = words;
    const kindOf = ({ falls }) => fallsText(words, [...falls].sort());
    const clauses = [...new Set(wetDays.map(kindOf))].map((falls) => {
        const own = wetDays.filter((day) => kindOf(day) === falls);
        return t("week.wet", { falls, days: wetDaysText(words, own, today) });
    });
    return t("week.wetDays", { kinds: clauses.join(t("list.clauseSeparator")) });
};

export const weekText = (words, summary, today) =>
    [
        ...summary.changes.map((change) => changeSentence(words, change, today)),
        !summary.changes.length && steadySentence(words, summary),
        ...summary.dangers.map(({ kind, dates }) =>
            words.t(`week.danger.${kind}`, { days: daysText(words, dates, today) })
        ),
        (summary.wetDays.length ? wetSentence : drySentence)(words, summary, today)
    ]
        .filter(Boolean)
        .map(capitalize)
        .join(words.t("list.sentenceSeparator"));

/** The small print of a Forecast row; empty when there is none. */
export const rowNote = (words, { wetNote, feelsRange }) =>
    [
        wetNote &&
            capitalize(
                words.t(`week.note.${wetNote.when}`, {
                    falls: fallsText(words, wetNote.falls)
                })
            ),
        feelsRange && words.t("header.feels", { range: words.range(...feelsRange) })
    ]
        .filter(Boolean)
        .join(" · ");

/** What a Forecast row's icon and chance show, for a screen reader. */
export const spokenSky = (words, { sky, precipProb }) =>
    words.series([words.t(`sky.${sky.condition}`), words.spokenChance(precipProb)]);

/** What a Forecast row's bar shows, for a screen reader. */
export const spokenTemperatures = ({ t, series, spokenTemp }, row) =>
    series([
        t("header.low", { temp: spokenTemp(row.minC) }),
        t("header.high", { temp: spokenTemp(row.maxC) })
    ]);

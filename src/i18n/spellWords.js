import { addDays, dateOf } from "@/utils/time";

// Each function takes the user's wording first, and last the day whose screen it is for.

/** `when`, with the day of `localTime` if that is not `date`. */
const dated = (words, when, localTime, date, { outlook: { today } }) => {
    const own = dateOf(localTime);
    if (own === date) return when;
    return own <= addDays(today, 1)
        ? words.t("when.on.near", { when, day: words.dayInSentence(own, today) })
        : words.t("when.on.other", { when, day: words.date(own, "weekday") });
};

export const timeText = (words, localTime, day) =>
    dated(words, words.timeInSentence(localTime), localTime, day.date, day);

/** "from 07:00 to 11:00", or "until 11:00" for a spell that has begun. */
export const whenText = (words, { from, until, endsAt, hasBegun }, day) => {
    const key = `when.${hasBegun ? "until" : "from"}.${endsAt}`;
    const times = [!hasBegun && from, until].filter(Boolean);
    if (!times.length) return words.t(key);
    if (endsAt === "time" && dateOf(times[0]) !== dateOf(until)) {
        return words.t(key, {
            from: timeText(words, from, day),
            until: timeText(words, until, day)
        });
    }
    const when = words.t(key, {
        from: from && words.timeInSentence(from),
        until: until && words.timeInSentence(until)
    });
    return dated(words, when, times.at(-1), day.date, day);
};

/** As `whenText`, with the start of the `next` spell if there is one. */
export const whenAndAgainText = (words, spell, next, day) => {
    const when = whenText(words, spell, day);
    return next
        ? words.t("when.again", { when, from: timeText(words, next.from, day) })
        : when;
};

export const fallsText = ({ t, list }, falls) =>
    list(
        falls.map((fall) => t(`fall.${fall}`)),
        "and"
    );

/** `text` about a spell, and then "with thunder from 13:00" or the like. */
export const withHazard = (words, text, spell, { name, hour }, day) =>
    words.t(hour.time === spell.from ? "wet.with" : "wet.withFrom", {
        text,
        hazard: words.t(`fall.${name}`),
        from: timeText(words, hour.time, day)
    });

/** "snow, then rain, until 20:00, with thunder from 13:00" */
export const wetText = (words, spell, when, day) => {
    const { falls, thunder } = spell;
    const [fall, second] = falls.map((each) => words.t(`fall.${each}`));
    const text = words.t(second ? "wet.two" : "wet.one", { fall, second, when });
    return thunder && !falls.includes("thunderstorms")
        ? withHazard(words, text, spell, { name: "thunder", hour: thunder }, day)
        : text;
};

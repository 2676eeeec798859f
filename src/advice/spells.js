import { HOUR, addDays, dateOf, hourOf, toLocalTime } from "@/utils/time";

import { NIGHT, partOf } from "./calendar";
import { fallsOf, isThundery, isWet, strengthOfRain } from "./precipitation";

// A break of one hour does not end a spell of weather.
const SPELL_REACH = 2 * HOUR;
// Passing clouds do not end the day's sun, but a night does.
export const SUN_REACH = 10 * HOUR;

const runsOf = (hours, reach) => {
    const runs = [];
    for (const hour of hours) {
        const run = runs.at(-1);
        if (run && hour.at - run.at(-1).at <= reach) run.push(hour);
        else runs.push([hour]);
    }
    return runs;
};

/** Every two hours in a row that both pass `test`. */
export const pairsOf = (hours, test) =>
    hours
        .slice(1)
        .map((hour, index) => [hours[index], hour])
        .filter((pair) => pair[1].at - pair[0].at === HOUR && pair.every(test));

export const startOf = (hour, outlook) => ({
    from: hour.time,
    isNow: hour === outlook.present
});

const endOf = (last, lastDate, { timezone }) => {
    const until = toLocalTime(last.at + HOUR, timezone);
    if (dateOf(last.time) > lastDate) return { endsAt: "night", until: null };
    // Midnight belongs to the day that it ends.
    const isMidnight = dateOf(until) > dateOf(last.time) && hourOf(until) <= 1;
    return isMidnight
        ? { endsAt: "midnight", until: last.time }
        : { endsAt: "time", until };
};

/**
 * The spells of `test` that touch an outfit's hours. Each ends when the weather does:
 * `endsAt` is "time", "midnight" or "night". Its `hours` are those within the outfit's,
 * and `run` is all that lies ahead of it.
 */
export const spellsOf = (test, { kind, hours, day }, reach = SPELL_REACH) => {
    if (!hours.some(test)) return [];
    const { outlook } = day;
    const { present } = outlook;
    const lastDate = dateOf(hours.at(-1).time);
    const startsNow = hours[0] === present || (kind === "day" && day.isToday);
    const from = startsNow ? present.at : Math.max(present.at, hours[0].at - reach);
    const around = [
        ...outlook.hoursBetween(from, hours.at(-1).at),
        ...outlook.hoursOn(lastDate).filter(({ at }) => at >= hours.at(-1).at),
        ...outlook.hoursOn(addDays(lastDate, 1)).filter((hour) => partOf(hour) === NIGHT)
    ];

    return runsOf(around.filter(test), reach).flatMap((run) => {
        const own = run.filter((hour) => hours.includes(hour));
        if (!own.length) return [];
        const start = startsNow && run[0] === present ? present : own[0];
        const end = endOf(run.at(-1), lastDate, outlook);
        return {
            ...startOf(start, outlook),
            ...end,
            // With no start, "into the night" would sound like the night alone.
            hasBegun: start === present || (start !== run[0] && end.endsAt !== "night"),
            hours: own,
            run
        };
    });
};

/** Wet spells, each with what `falls` in it, in order, and its first hour of `thunder`. */
export const wetSpellsOf = (outfit) =>
    spellsOf(isWet, outfit).map((spell) => {
        const onward = spell.run.slice(spell.run.indexOf(spell.hours[0]));
        // What falls on the wearer is named before what falls once they are home.
        const own = fallsOf(spell.hours);
        const falls = own.length > 1 ? own : fallsOf(onward);
        const rain = onward.every(isThundery) ? "thunderstorms" : strengthOfRain(onward);
        return {
            ...spell,
            falls: falls.map((fall) => (fall === "rain" ? rain : fall)),
            thunder: spell.hours.find(isThundery)
        };
    });

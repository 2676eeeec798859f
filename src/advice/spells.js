import { HOUR, addDays, dateOf, toLocalTime } from "@/utils/time";

// A break of one hour does not end a spell of weather.
const SPELL_REACH = 2 * HOUR;

const runsWithin = (reach) => (hours, test) => {
    const runs = [];
    for (const hour of hours.filter(test)) {
        const run = runs.at(-1);
        if (run && hour.at - run.at(-1).at <= reach) run.push(hour);
        else runs.push([hour]);
    }
    return runs;
};

/** The hours that pass `test`, grouped into spells. */
export const runsOf = runsWithin(SPELL_REACH);

/** Runs in which `test` holds for two hours or more without a break. */
export const lastingRunsOf = (hours, test) =>
    runsWithin(HOUR)(hours, test).filter((run) => run.length >= 2);

export const startOf = (hour, outlook) => ({
    from: hour.time,
    isNow: hour.at === outlook.present.at
});

/**
 * When a run of one day's hours starts and ends. `until` is a local time, "midnight",
 * or "night" when the next day's first hours carry it on.
 */
export const spellOf = (run, test, outlook) => {
    const last = run.at(-1);
    const carriesOn = outlook
        .hoursOn(addDays(dateOf(last.time), 1))
        .some((hour) => hour.at - last.at <= SPELL_REACH && test(hour));
    const end = toLocalTime(last.at + HOUR, outlook.timezone);
    const endsTheDay = dateOf(end) !== dateOf(last.time);
    return {
        ...startOf(run[0], outlook),
        until: carriesOn ? "night" : endsTheDay ? "midnight" : end
    };
};

/** The first of `runs` as a spell, with the time at which the next one starts. */
export const firstSpell = (runs, test, outlook) => ({
    ...spellOf(runs[0], test, outlook),
    againFrom: runs[1]?.[0].time ?? null
});

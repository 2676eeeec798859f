import fc from "fast-check";

import { PERIODS, forecastDates } from "@/advice/calendar";
import { dayOf } from "@/advice/day";
import { firstOutfit, hourOutfit, nowOutfit, periodOutfit } from "@/advice/outfits";
import { outlookAt } from "@/advice/outlook";
import { wearerOf } from "@/advice/wearer";
import hourPoint from "@/services/WeatherSource/hourPoint";
import { HOUR, MINUTE, addDays, instantAt } from "@/utils/time";

import { SETTINGS, during, placeIn, snapshotOf } from "./weather";

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const tenths = (min, max) => whole(min * 10, max * 10).map((value) => value / 10);
const orUnknown = (arbitrary) => fc.option(arbitrary, { freq: 6 });
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));

// Every season, zones off the hour, and clock changes at 02:00, at midnight and by half.
const whereAndWhen = oneOf(
    ["Asia/Seoul", "2026-04-10"],
    ["Asia/Seoul", "2026-07-01"],
    ["Asia/Tokyo", "2026-07-15"],
    ["Asia/Kolkata", "2026-08-20"],
    ["Asia/Kathmandu", "2026-06-01"],
    ["Pacific/Auckland", "2027-01-01"],
    ["Europe/Paris", "2026-03-29"],
    ["Europe/Paris", "2026-10-25"],
    ["America/Santiago", "2026-04-04"],
    ["America/Santiago", "2026-09-06"],
    ["Australia/Lord_Howe", "2026-10-04"]
);

const FIGURES = {
    uv: orUnknown(tenths(0, 12)),
    precipProb: orUnknown(oneOf(0, 10, 39, 40, 70, 100)),
    windKph: orUnknown(oneOf(10, 30, 31, 40, 41, 70)),
    code: orUnknown(oneOf(0, 2, 3, 45, 53, 61, 65, 66, 71, 95, 99, 42))
};
const readings = fc.oneof(
    { weight: 5, arbitrary: fc.record(FIGURES, { requiredKeys: [] }) },
    { weight: 3, arbitrary: fc.record(FIGURES) },
    { weight: 2, arbitrary: fc.record({ feelsLikeC: tenths(-35, 44) }) },
    { weight: 1, arbitrary: fc.constant(null) }
);
const span = fc
    .tuple(whole(0, 23), oneOf(0, 0, 0, 1, 1, 2, 3, 5, 8), readings)
    .map(([first, more, figures]) => [first, first + more, figures]);

const day = fc.record({
    offset: tenths(-5, 5),
    swing: tenths(0, 18),
    spans: fc.array(span, { maxLength: 9 }),
    isMissing: whole(0, 14).map((lot) => lot === 14)
});

const weatherOf = (climate, days) => (hour, index) => {
    // Yesterday's first hours and the last days are always there, as a snapshot needs.
    if (index >= days.length - 1 || (index < 0 && hour < 2)) return {};
    const { offset, swing, spans, isMissing } = days[index + 1];
    const own = isMissing ? null : during(...spans)(hour);
    const warmth = Math.cos(((hour - 15) / 12) * Math.PI) / 2;
    const tempC = Math.round((climate + offset + swing * warmth) * 10) / 10;
    return own && { tempC, feelsLikeC: tempC, ...own };
};

const anyHours = fc
    .tuple(whole(0, 23), whole(1, 23))
    .map(([leaveHour, length]) => ({ leaveHour, homeHour: (leaveHour + length) % 24 }));

const recipe = fc.record({
    whereAndWhen,
    daysBefore: whole(0, 2),
    minute: whole(0, 24 * 60 - 1),
    hoursLater: oneOf(0, 0, 0.75, 1, 8, 30),
    climate: fc.oneof(tenths(-25, 40), tenths(8, 24)),
    days: fc.array(day, { minLength: 7, maxLength: 7 }),
    reading: fc.option(fc.record(FIGURES), { freq: 2 }),
    ownHours: fc.oneof(fc.constant({}), anyHours),
    settings: fc.record({
        coldSensitivity: whole(-2, 2),
        unit: oneOf("C", "F"),
        alertsPollen: fc.boolean(),
        alertsRain: fc.boolean(),
        alertsTyphoon: oneOf(true, true, false)
    })
});

const weekFrom = ({ whereAndWhen: [zone, date], ...made }) => {
    const midnight = instantAt(addDays(date, -made.daysBefore), "00:00", zone);
    const fetched = midnight + made.minute * MINUTE;
    const weather = weatherOf(made.climate, made.days);
    const { current, ...rest } = snapshotOf(
        new Date(fetched).toISOString(),
        weather,
        placeIn(zone)
    );
    const snapshot = {
        ...rest,
        current: hourPoint(current.time, { ...current, ...made.reading })
    };
    const now = fetched + made.hoursLater * HOUR;
    const settings = { ...SETTINGS, ...made.settings, ...made.ownHours };
    return { snapshot, now, settings, outlook: outlookAt(snapshot, now) };
};

/** Runs `check({ snapshot, now, settings, outlook })` on generated weeks. */
export const forEveryWeek = (check, options) =>
    fc.assert(
        fc.property(recipe, (made) => {
            const week = weekFrom(made);
            fc.pre(week.outlook !== null);
            check(week);
        }),
        options
    );

export const daysOf = ({ outlook, settings }) =>
    forecastDates(outlook.today).map((date) => dayOf(outlook, date, wearerOf(settings)));

export const firstOutfitsOf = (week) => daysOf(week).map(firstOutfit).filter(Boolean);

/** Every tab of the week, and every hour of today and tomorrow. */
export const outfitsOf = (week) => {
    const days = daysOf(week);
    return [
        nowOutfit(days[0]),
        ...days.map(firstOutfit),
        ...days.flatMap((each) => PERIODS.map(({ name }) => periodOutfit(each, name))),
        ...[...days[0].hours, ...days[1].hours].map((hour) => hourOutfit(days[0], hour))
    ].filter(Boolean);
};

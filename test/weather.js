import { dayOf } from "@/advice/day";
import { outlookAt } from "@/advice/outlook";
import { wearerOf } from "@/advice/wearer";
import createWording from "@/i18n/wording";
import hourPoint from "@/services/WeatherSource/hourPoint";
import makeSnapshot from "@/services/WeatherSource/makeSnapshot";
import { HOUR, addDays, dateOf, hourOf, instantAt, toLocalTime } from "@/utils/time";

export const SEOUL = { name: "Seoul", lat: 37.57, lon: 126.98, timezone: "Asia/Seoul" };

/** Sensitivity 0 and seasons off. */
export const SETTINGS = {
    language: "en",
    unit: "C",
    coldSensitivity: 0,
    leaveHour: 7,
    homeHour: 0,
    swaps: {},
    seasonsEverywhere: [],
    notifyEnabled: true,
    notifyTime: "07:00",
    alertsPollen: false,
    alertsRain: false,
    alertsTyphoon: false,
    onboarded: true
};

const FREE = { isPremium: false, productId: null, expiresAt: null };
export const premiumUntil = (expiresAt) => ({
    isPremium: true,
    productId: "monthly",
    expiresAt
});

const CALM = { feelsLikeC: 15, uv: 0, precipProb: 0, windKph: 0, code: 0 };

/**
 * Nine days from yesterday, fetched at `now` (ISO). `weather(hour, day)` gives what
 * differs from a calm, dry 15 °C, or null for a missing hour; today is day 0.
 */
export const snapshotOf = (now, weather = () => ({}), place = SEOUL) => {
    const { lat, lon, timezone } = place;
    const at = Date.parse(now);
    const today = dateOf(toLocalTime(at, timezone));
    const start = instantAt(addDays(today, -1), "00:00", timezone);
    const hourly = Array.from({ length: 9 * 24 }, (_, index) => {
        const time = toLocalTime(start + index * HOUR, timezone);
        const day = (Date.parse(dateOf(time)) - Date.parse(today)) / (24 * HOUR);
        const own = weather(hourOf(time), day);
        const readings = { ...CALM, ...own };
        return own && hourPoint(time, { tempC: readings.feelsLikeC, ...readings });
    }).filter(Boolean);
    const current = hourly.findLast(({ time }) => Date.parse(time) <= at);
    const source = { source: "provider", attribution: "Weather data by Open-Meteo.com" };
    return makeSnapshot({ ...source, lat, lon, timezone, current, hourly }, at);
};

/** The day `offset` days from today, as advice sees it at `now`. */
export const dayAt = (now, weather, { offset = 0, place, ...settings } = {}) => {
    const outlook = outlookAt(snapshotOf(now, weather, place), Date.parse(now));
    return dayOf(
        outlook,
        addDays(outlook.today, offset),
        wearerOf({ ...SETTINGS, ...settings })
    );
};

/** A language other than English needs `loadLanguage` first. */
export const wordingOf = (options) =>
    createWording({
        language: "en",
        unit: "C",
        uses24Hours: true,
        phoneZone: "Asia/Seoul",
        ...options
    });

/** What `planNotices` and `buildTimeline` start from. */
export const sceneOf = (
    snapshot,
    { entitlement = FREE, phoneZone = "Asia/Seoul", ...own } = {}
) => {
    const settings = { ...SETTINGS, ...own };
    const words = wordingOf({
        language: settings.language,
        unit: settings.unit,
        phoneZone
    });
    return {
        snapshot,
        settings,
        entitlement,
        phoneZone,
        words,
        wearer: wearerOf(settings),
        locationKey: "seoul",
        placeName: "Seoul"
    };
};

export const RAIN = { precipProb: 80, code: 61 };
export const SNOW = { precipProb: 80, code: 71, tempC: -1 };
export const ICE = { precipProb: 80, code: 66, tempC: -1 };
export const THUNDER = { precipProb: 80, code: 95 };

/**
 * A `weather` made of `[firstHour, lastHour, readings]` spans, the same on every day.
 * Later spans lie over earlier ones, and null readings leave those hours out.
 */
export const during =
    (...spans) =>
    (hour) => {
        const layers = spans
            .filter(([first, last]) => first <= hour && hour <= last)
            .map((span) => span[2]);
        return layers.includes(null) ? null : Object.assign({}, ...layers);
    };

export const feels = (first, last, feelsLikeC) => [first, last, { feelsLikeC }];

/** A cool morning, a warm afternoon and a mild evening. */
export const DAY_A =
    "12 11 11 10 10 10 10 11 13 15 17 19 22 24 25 25 24 22 20 18 16 15 14 13"
        .split(" ")
        .map((figure, hour) => feels(hour, hour, Number(figure)));

export const NIGHT_SHIFT = { leaveHour: 19, homeHour: 8 };

export const periodsFeel = (morning, afternoon, evening) => [
    feels(0, 11, morning),
    feels(12, 17, afternoon),
    feels(18, 23, evening)
];

/** A clock time in Seoul, on a Monday outside every season unless `date` is given. */
export const inSeoul = (clock, date = "2026-11-09") => `${date}T${clock}+09:00`;

export const placeIn = (timezone) => ({ ...SEOUL, timezone });

export const outlookOf = (now, weather, place) =>
    outlookAt(snapshotOf(now, weather, place), Date.parse(now));

export const clothesOf = ({ outer, top, bottom }) => [outer, top, bottom];
export const accessoryIds = (outfit) => outfit.accessories.map(({ id }) => id).sort();

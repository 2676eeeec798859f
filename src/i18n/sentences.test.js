import { headerOfDay, headerOfNow, swingOf } from "@/advice/dayOverview";
import { oneChange } from "@/advice/oneChange";
import { dayPlan } from "@/advice/plan";
import { next24Hours, stripOf } from "@/advice/strip";
import { weekRows, weekSummary } from "@/advice/week";
import noticeBody from "@/glance/noticeBody";

import { firstTabsOf, forEveryWeek, outfitsOf } from "@test/generatedWeather";
import { wordingOf } from "@test/weather";

import {
    basisText,
    changeText,
    reasonText,
    stepText,
    stepTime,
    swingText,
    tipText
} from "./adviceWords";
import { headerLines } from "./headerWords";
import { hourLabel, spokenHour } from "./hourWords";
import { LANGUAGES } from "./languages";
import { loadLanguage } from "./translator";
import { spokenSky, spokenTemperatures, weekText } from "./weekWords";

const BROKEN = /[a-z]\.[a-zA-Z]{2}|{{|NaN|null|undefined|Invalid|\[object|(?<!\d)-0\b/;

const outfitSentences = (words, outfit) => [
    tipText(words, outfit.tip),
    basisText(words, outfit),
    ...outfit.accessories.map(({ reason }) => reasonText(words, reason))
];

const daySentences = (words, { day, outfit }) => {
    const isNow = outfit.kind === "now";
    const header = isNow ? headerOfNow(day.outlook) : headerOfDay(day.outlook, day.date);
    const swing = swingOf(day);
    const change = isNow && oneChange(day, outfit);
    return [
        ...Object.values(headerLines(words, header, isNow)),
        words.uvBadge(header.uv),
        swing && swingText(words, swing),
        change && changeText(words, change),
        ...dayPlan(day, outfit).flatMap((step) => [
            stepTime(words, step),
            stepText(words, step)
        ])
    ];
};

const weekSentences = (words, { outlook, settings }) => {
    const rows = weekRows(outlook, settings);
    return [
        weekText(words, weekSummary(rows), outlook.today),
        ...rows.flatMap((row) => [spokenSky(words, row), spokenTemperatures(words, row)]),
        ...stripOf(next24Hours(outlook), [], outlook).flatMap((cell) => [
            hourLabel(words, cell),
            spokenHour(words, cell)
        ]),
        noticeBody(words, outlook, settings)
    ];
};

test.each(Object.keys(LANGUAGES))(
    "no sentence in %s holds a key, a placeholder or a broken number",
    async (language) => {
        await loadLanguage(language);
        const check = (week) => {
            const { unit } = week.settings;
            const words = wordingOf({ language, unit, uses24Hours: unit === "C" });
            const sentences = [
                ...outfitsOf(week).flatMap((outfit) => outfitSentences(words, outfit)),
                ...firstTabsOf(week).flatMap((tab) => daySentences(words, tab)),
                ...weekSentences(words, week)
            ];
            expect(words.language).toBe(language);
            expect(sentences.filter((text) => text && BROKEN.test(text))).toEqual([]);
        };
        // The other languages share the code, and another test holds them to the keys.
        forEveryWeek(check, { numRuns: language === "en" ? 120 : 10 });
    }
);

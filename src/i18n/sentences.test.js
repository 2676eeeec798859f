import { byReason } from "@/advice/accessories";
import { headerOfDay, headerOfNow, swingOf } from "@/advice/dayOverview";
import { extremesOf, planOf } from "@/advice/plan";
import { next24Hours, stripOf } from "@/advice/strip";
import { tipOf, typhoonGaleOf } from "@/advice/tips";
import { itemsOf } from "@/advice/wardrobe";
import { weekRows } from "@/advice/week";
import { weekSummary } from "@/advice/weekSummary";
import noticeText from "@/glance/noticeText";
import { outfitEntry } from "@/glance/timelineEntry";

import { firstOutfitsOf, forEveryWeek, outfitsOf } from "@test/generatedWeather";
import { sceneOf, wordingOf } from "@test/weather";

import { headerLines } from "./headerWords";
import { hourLabel, spokenHour } from "./hourWords";
import { LANGUAGES } from "./languages";
import { basisText, reasonText } from "./outfitWords";
import { extremesText, ownHoursText, stepFigure, stepText, stepTime } from "./planWords";
import { whenText } from "./spellWords";
import { swingText, tipText } from "./tipWords";
import { loadLanguage } from "./translator";
import { rowNote, spokenSky, weekText } from "./weekWords";

const BROKEN =
    /[a-z]\.[a-zA-Z]{2}|{{|NaN|null|undefined|false|Invalid|\[object|(?<!\d)-0\b| {2}| [,.]/;

const outfitSentences = (words, outfit) => {
    const gale = typhoonGaleOf(outfit);
    return [
        words.items([...itemsOf(outfit), ...outfit.banners.flatMap(({ ids }) => ids)]),
        tipText(words, tipOf(outfit), outfit.day),
        basisText(words, outfit),
        gale && words.t("season.gale", { when: whenText(words, gale, outfit.day) }),
        ...byReason(outfit).map(({ reason }) => reasonText(words, reason, outfit.day))
    ];
};

const daySentences = (words, outfit) => {
    const { day } = outfit;
    const { spoken, ...lines } = headerLines(
        words,
        (day.isToday ? headerOfNow : headerOfDay)(day)
    );
    const swing = swingOf(day);
    return [
        ...[lines, spoken].flatMap(Object.values),
        swing && swingText(words, swing),
        ownHoursText(words, day.wearer),
        extremesText(words, extremesOf(outfit), day),
        ...planOf(outfit).flatMap((step) => [
            step.drawing,
            ...[stepTime, stepText, stepFigure].map((part) => part(words, step, day))
        ])
    ];
};

const sentencesOf = (week, words) => {
    const { outlook, now } = week;
    const scene = { ...sceneOf(week.snapshot, week.settings), words };
    const rows = weekRows(outlook, scene.wearer);
    const summary = weekSummary(rows);
    const { title, body } = noticeText(scene, now) ?? {};
    return [
        ...outfitsOf(week).flatMap((outfit) => outfitSentences(words, outfit)),
        ...firstOutfitsOf(week).flatMap((outfit) => daySentences(words, outfit)),
        summary && weekText(words, summary, outlook.today),
        ...rows.flatMap((row) => [spokenSky(words, row), rowNote(words, row)]),
        ...stripOf(next24Hours(outlook), outlook).flatMap((cell) => [
            hourLabel(words, cell),
            spokenHour(words, cell)
        ]),
        title,
        body,
        outfitEntry(now, outlook, scene).label
    ].filter(Boolean);
};

test.each(Object.keys(LANGUAGES))(
    "no sentence in %s holds a key, a placeholder or a broken number",
    async (language) => {
        await loadLanguage(language);
        const check = (week) => {
            const { unit } = week.settings;
            const words = wordingOf({ language, unit, uses24Hours: unit === "C" });
            expect(words.language).toBe(language);
            expect(sentencesOf(week, words).filter((text) => BROKEN.test(text))).toEqual(
                []
            );
        };
        // The other languages share the code, and another test holds them to the keys.
        forEveryWeek(check, { numRuns: language === "en" ? 120 : 10 });
    }
);

test("no sentence or drawing names an item that was swapped away", () => {
    const swaps = { shorts: "skirt", umbrella: "raincoat", parasol: "none" };
    const heard = new Set();
    forEveryWeek(
        (week) => {
            const sentences = sentencesOf(
                { ...week, settings: { ...week.settings, swaps } },
                wordingOf()
            );
            for (const word of sentences
                .join()
                .toLowerCase()
                .match(/shorts\b|umbrella|parasol|skirt|raincoat/g) ?? [])
                heard.add(word);
        },
        { numRuns: 50 }
    );
    expect([...heard].sort()).toEqual(["raincoat", "skirt"]);
});

import { weekText } from "@/i18n/weekWords";

import { forEveryWeek } from "@test/generatedWeather";
import { accessoryIds, wordingOf } from "@test/weather";

import { weekRows, weekSummary } from "./week";

const words = wordingOf();
const DAY = 86_400_000;
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

// From light to heavy.
const PHRASES = Object.entries({
    sleeveless: /sleeveless/i,
    shortSleeve: /short.sleeve/i,
    longSleeve: /long.sleeve/i,
    cardigan: /cardigan/i,
    jacket: /jacket/i,
    coat: /(?<!(heavy|padded).)coat/i,
    heavyCoat: /heavy.coat/i,
    paddedCoat: /padded.coat/i
});
const weightsIn = (text) =>
    PHRASES.flatMap(([, phrase], weight) => (phrase.test(text) ? [weight] : []));
const weightOf = ({ outer, top }) => PHRASES.findIndex(([id]) => id === (outer ?? top));

/** Each summary's sentences, beside the rows with a forecast as a reader sees them. */
const forEverySummary = (check) =>
    forEveryWeek(({ outlook, settings }) => {
        const allRows = weekRows(outlook, settings);
        const rows = allRows
            .map(({ date, outfit, sky }, index) => ({
                index,
                name:
                    ["today", "tomorrow"][index] ?? WEEKDAYS[new Date(date).getUTCDay()],
                weight: outfit && weightOf(outfit),
                isWet: ["rain", "snow", "mix", "thunder"].includes(sky.condition)
            }))
            .filter(({ weight }) => weight !== null);
        const text = weekText(words, weekSummary(allRows), outlook.today);
        const [clothes, wet = ""] = text.split(". ");
        check({ rows, clothes, wet });
    });
const namedIn = (text, rows) => rows.filter(({ name }) => text.includes(name));

test("there are five rows, a day apart, from the present hour's date", () => {
    forEveryWeek(({ outlook, settings, snapshot }) => {
        const today = new Date(outlook.present.at).toLocaleDateString("sv", {
            timeZone: snapshot.timezone
        });
        const days = weekRows(outlook, settings).map(
            ({ date }) => (Date.parse(date) - Date.parse(today)) / DAY
        );
        expect(days).toEqual([0, 1, 2, 3, 4]);
    });
});

test("a row's icon and its rain gear agree", () => {
    const GEAR = {
        rain: /^(umbrella|raincoat)$/,
        thunder: /^(umbrella|raincoat)$/,
        snow: /^boots(,umbrella|,raincoat)?$/,
        mix: /^boots,(umbrella|raincoat)$/
    };
    forEveryWeek(({ outlook, settings }) => {
        for (const { outfit, sky } of weekRows(outlook, settings)) {
            const ids = outfit ? accessoryIds(outfit) : [];
            const gear = ids.filter((id) => /umbrella|raincoat|boots/.test(id)).join();
            expect(gear).toMatch(GEAR[sky.condition] ?? /^$/);
        }
    });
});

test("the summary names exactly the rows with a wet icon", () => {
    forEverySummary(({ rows, wet }) => {
        const named = wet.includes("every day") ? rows : namedIn(wet, rows);
        expect(named).toEqual(rows.filter(({ isWet }) => isWet));
    });
});

test("the summary tells of a change exactly when one lasts two days", () => {
    forEverySummary(({ rows, clothes }) => {
        const sideOf = (row) => Math.sign(row.weight - rows[0].weight);
        const lasts = rows.some((row) =>
            rows.some(
                (next) => next.index === row.index + 1 && sideOf(row) * sideOf(next) === 1
            )
        );
        expect(!/steady|No lasting change/i.test(clothes)).toBe(lasts);
    });
});

test("what the summary says to wear is what those rows show", () => {
    forEverySummary(({ rows, clothes }) => {
        if (clothes.startsWith("No lasting change")) return;
        const [opening, rest = ""] = clothes.split(/, (.*)/);
        const [weight] = weightsIn(opening);
        const [day] = namedIn(opening, rows);
        const showing = (some) => [...new Set(some.map((row) => row.weight))].sort();

        if (opening.includes("mostly")) {
            const matching = rows.filter((row) => row.weight === weight);
            expect(matching.length).toBeGreaterThan(rows.length / 2);
        } else if (!rest) {
            expect(showing(rows)).toEqual([weight]);
        } else {
            const named = namedIn(rest, rows);
            const from = named[0]?.index ?? day.index + 1;
            const isOpenEnded = /^then | from /.test(rest);
            const later = isOpenEnded ? rows.filter(({ index }) => index >= from) : named;
            expect(showing(rows.filter(({ index }) => index <= day.index))).toEqual([
                weight
            ]);
            const shown = showing(later);
            const limit = { lighter: shown.slice(-1), heavier: shown.slice(0, 1) };
            const side = rest.match(/ or (lighter|heavier)/)?.[1];
            expect(weightsIn(rest)).toEqual(limit[side] ?? shown);
        }
    });
});

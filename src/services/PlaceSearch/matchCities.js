import { areaKeys, spellsAreas } from "./areas";
import cities from "./data/cities";
import regions from "./data/regions";
import { fold, foldToWords } from "./fold";

const CITY_SUFFIXES = "city shi si 市 都 府 県 시 특별시 광역시".split(" ").map(fold);
const SAINT = ["saint", "st"];
const UNSPACED_SCRIPT = /[\u1100-\u11ff\u3005-\ud7ff]/;

const spellingsOf = (name) => {
    const words = foldToWords(name);
    if (!SAINT.includes(words[0])) return [words];
    return SAINT.map((saint) => [saint, ...words.slice(1)]);
};

const tailsOf = (words) => words.slice(1).map((_, at) => words.slice(at + 1).join(""));

const entries = cities.map((city) => {
    const names = new Set([...city.names, ...(city.aliases ?? [])]);
    const spellings = [...names].flatMap(spellingsOf);
    return {
        city,
        keys: [...new Set(spellings.map((words) => words.join("")))],
        // A Japanese name also splits at its long marks, where no word starts.
        tails: spellings.flatMap(tailsOf).filter((tail) => !UNSPACED_SCRIPT.test(tail))
    };
});

// Few cities are ever asked for with their area, so these are folded on first use.
const areasOf = (entry) => {
    const { names, region, country } = entry.city;
    const regionNames = region ? [...regions[region], region.split("-")[1]] : names;
    entry.areas ??= [...areaKeys(regionNames, country), ...CITY_SUFFIXES];
    return entry.areas;
};

const readQuery = (query) => {
    const words = foldToWords(query);
    const text = words.join("");
    const wordEdges = [0];
    words.forEach((word, index) => wordEdges.push(wordEdges[index] + word.length));
    const canSplitAt = (at) =>
        wordEdges.includes(at) || UNSPACED_SCRIPT.test(text.slice(at - 1, at + 1));
    return { text, canSplitAt };
};

const isName = ({ keys }, { text }) => keys.includes(text);

const startsName = ({ keys }, { text }) => keys.some((key) => key.startsWith(text));

// "Paris France", "仙台市", and "宮城県仙台市" with the area in front.
const isNameWithArea = (entry, { text, canSplitAt }) =>
    entry.keys.some((key) => {
        const start = text.indexOf(key);
        const end = start + key.length;
        return (
            start >= 0 &&
            canSplitAt(start) &&
            canSplitAt(end) &&
            spellsAreas(text.slice(0, start), areasOf(entry), { unfinished: false }) &&
            spellsAreas(text.slice(end), areasOf(entry), { unfinished: true })
        );
    });

// "Vegas"
const startsLaterWord = ({ tails }, { text }) =>
    tails.some((tail) => tail.startsWith(text));

const MATCHES_BEST_FIRST = [isName, startsName, isNameWithArea, startsLaterWord];

/** The first `limit` bundled cities that a query names: best match, then largest. */
export default function matchCities(query, limit) {
    const typed = readQuery(query);
    if (!typed.text) return [];

    const found = new Set();
    for (const matches of MATCHES_BEST_FIRST) {
        for (const entry of entries) {
            if (matches(entry, typed)) found.add(entry.city);
            if (found.size === limit) return [...found];
        }
    }
    return [...found];
}

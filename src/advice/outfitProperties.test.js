import { changeText, tipText } from "@/i18n/adviceWords";

import { firstTabsOf, forEveryWeek, outfitsOf } from "@test/generatedWeather";
import { wordingOf } from "@test/weather";

import { oneChange } from "./oneChange";
import { itemsOf } from "./wardrobe";

const words = wordingOf();

// What a sentence tells someone to wear or take, and the item that must be on a card.
const NAMED = Object.entries({
    umbrella: /(an|your) umbrella/,
    raincoat: /raincoat/,
    boots: /boots/,
    gloves: /gloves/,
    scarf: /scarf/,
    sunscreen: /sunscreen/,
    hat: /a hat/,
    sleeveless: /sleeveless/,
    shortSleeve: /short sleeves/,
    longSleeve: /long-sleeve/,
    cardigan: /cardigan/,
    jacket: /jacket/,
    coat: /a coat/,
    heavyCoat: /heavy coat/,
    paddedCoat: /padded coat/
});
const itemsNamedIn = (sentence) =>
    NAMED.filter(([, phrase]) => phrase.test(sentence)).map(([id]) => id);

const OUTERS = [null, "cardigan", "jacket", "coat", "heavyCoat", "paddedCoat"];
const isHeavier = (id, outfit) => OUTERS.indexOf(id) > OUTERS.indexOf(outfit.outer);

test("every outfit is complete and lists no item twice", () => {
    forEveryWeek((week) => {
        const faulty = outfitsOf(week).filter((outfit) => {
            const ids = [...itemsOf(outfit), ...outfit.seasonItems];
            const hasTwoHats = ids.includes("hat") && ids.includes("warmHat");
            return (
                !outfit.top ||
                !outfit.bottom ||
                new Set(ids).size < ids.length ||
                hasTwoHats
            );
        });
        expect(faulty).toEqual([]);
    });
});

test("no tip names an item that the cards contradict", () => {
    forEveryWeek((week) => {
        const contradictions = outfitsOf(week).flatMap((outfit) => {
            const tip = tipText(words, outfit.tip);
            const fits = (id) =>
                tip.startsWith("Bring")
                    ? isHeavier(id, outfit)
                    : itemsOf(outfit).includes(id);
            return itemsNamedIn(tip).every(fits) ? [] : [[tip, itemsOf(outfit)]];
        });
        expect(contradictions).toEqual([]);
    });
});

test("the one change is a heavier outer layer or swaps the top that is worn", () => {
    const WORN = { knit: "the knit", longSleeve: "the long", shortSleeve: "the short" };
    forEveryWeek((week) => {
        const [{ day, outfit }] = firstTabsOf(week);
        const change = oneChange(day, outfit);
        if (!change) return;
        const sentence = changeText(words, change);
        if (sentence.includes("Swap"))
            expect(sentence).toContain(`Swap ${WORN[outfit.top]}`);
        else expect(isHeavier(itemsNamedIn(sentence)[0], outfit)).toBe(true);
    });
});

test("a more sensitive person never has a lighter outer layer", () => {
    forEveryWeek((week) => {
        const [hardy, sensitive] = [0, 1].map((coldSensitivity) =>
            outfitsOf({ ...week, settings: { ...week.settings, coldSensitivity } })
        );
        // A cardigan over short sleeves gives way to long sleeves alone.
        const isLighter = (outfit, index) =>
            hardy[index].top !== "shortSleeve" && isHeavier(hardy[index].outer, outfit);
        expect(sensitive.filter(isLighter)).toEqual([]);
    });
});

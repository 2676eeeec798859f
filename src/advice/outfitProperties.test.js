import { tipLine } from "@test/advice";
import { forEveryWeek, outfitsOf } from "@test/generatedWeather";
import { OUTERS } from "@test/rules";

import { itemsOf } from "./wardrobe";

// What a sentence tells someone to wear or take, and the item that must be on a card.
const NAMED = Object.entries({
    umbrella: /umbrella/,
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
    coat: /(^|a |the )coat/,
    heavyCoat: /heavy coat/,
    paddedCoat: /padded coat/
});
const itemsNamedIn = (sentence) =>
    NAMED.filter(([, phrase]) => phrase.test(sentence.toLowerCase())).map(([id]) => id);

const isHeavier = (id, outfit) => OUTERS.indexOf(id) > OUTERS.indexOf(outfit.outer);

test("every outfit is complete and lists no item twice", () => {
    forEveryWeek((week) => {
        const faulty = outfitsOf(week).filter((outfit) => {
            const ids = [
                ...itemsOf(outfit),
                ...outfit.banners.flatMap((banner) => banner.ids)
            ];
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

test("no tip names an item that the cards lack, but as a change to them", () => {
    forEveryWeek((week) => {
        const contradictions = outfitsOf(week).flatMap((outfit) => {
            const tip = tipLine(outfit);
            const named = itemsNamedIn(tip);
            const fits = /^(Bring|Take) |instead/.test(tip)
                ? named.some((id) => id === outfit.outer || isHeavier(id, outfit))
                : named.every((id) => itemsOf(outfit).includes(id));
            return fits ? [] : [[tip, itemsOf(outfit)]];
        });
        expect(contradictions).toEqual([]);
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

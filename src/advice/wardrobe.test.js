import fc from "fast-check";

import { accessoryIds, clothesOf, dayAt, inSeoul } from "@test/weather";

import { nowOutfit } from "./outfits";

const dressedFor = (readings, coldSensitivity = 0) =>
    nowOutfit(dayAt(inSeoul("09:00"), () => readings, { coldSensitivity }));

const COLD = ["gloves", "scarf"];
const BITTER = ["gloves", "scarf", "thermals", "warmHat"];

test.each([
    [28, 45, [null, "sleeveless", "shorts"], []],
    [23, 27, [null, "shortSleeve", "lightTrousers"], []],
    [20, 22, [null, "longSleeve", "lightTrousers"], []],
    [17, 19, ["cardigan", "longSleeve", "jeans"], []],
    [12, 16, ["jacket", "longSleeve", "jeans"], []],
    [9, 11, ["coat", "knit", "jeans"], []],
    [5, 8, ["heavyCoat", "knit", "warmTrousers"], []],
    [-4, 4, ["paddedCoat", "knit", "warmTrousers"], COLD],
    [-9, -5, ["paddedCoat", "knit", "warmTrousers"], BITTER],
    [-40, -10, ["paddedCoat", "knit", "warmTrousers"], ["boots", ...BITTER]]
])("%d° to %d° is dressed in %j, with %j", (lowest, highest, clothes, extras) => {
    for (const feelsLikeC of [lowest, highest]) {
        const outfit = dressedFor({ feelsLikeC });
        expect(clothesOf(outfit)).toEqual(clothes);
        expect(accessoryIds(outfit)).toEqual(extras);
    }
});

test.each([
    [{ feelsLikeC: 22.4 }, 0, { effTempC: 22, top: "longSleeve" }],
    [{ feelsLikeC: 22.5 }, 0, { effTempC: 23, top: "shortSleeve" }],
    [{ feelsLikeC: 4.4 }, 0, { effTempC: 4, outer: "paddedCoat" }],
    [{ feelsLikeC: 4.5 }, 0, { effTempC: 5, outer: "heavyCoat" }],
    [{ feelsLikeC: -4.5 }, 0, { effTempC: -4 }],
    [{ feelsLikeC: 12, windKph: 30 }, 0, { effTempC: 12, outer: "jacket" }],
    [{ feelsLikeC: 12, windKph: 30.1 }, 0, { effTempC: 11, outer: "coat" }],
    [{ feelsLikeC: 12, windKph: null }, 0, { effTempC: 12, outer: "jacket" }],
    [{ feelsLikeC: 14 }, 2, { effTempC: 10, outer: "coat" }],
    [{ feelsLikeC: 14 }, -2, { effTempC: 18, outer: "cardigan" }],
    [{ feelsLikeC: 10, tempC: 20 }, 0, { effTempC: 10, outer: "coat" }]
])("%j at sensitivity %d gives %j", (readings, sensitivity, expected) => {
    expect(dressedFor(readings, sensitivity)).toMatchObject(expected);
});

describe("at any temperature", () => {
    const LIGHT_TO_HEAVY = [
        [null, "cardigan", "jacket", "coat", "heavyCoat", "paddedCoat"],
        ["sleeveless", "shortSleeve", "longSleeve", "knit"],
        ["shorts", "lightTrousers", "jeans", "warmTrousers"]
    ];
    const weightsOf = (outfit) => [
        ...clothesOf(outfit).map((id, slot) => LIGHT_TO_HEAVY[slot].indexOf(id)),
        outfit.accessories.length
    ];
    const usual = fc.integer({ min: -100, max: 350 }).map((tenths) => tenths / 10);
    const finite = fc.oneof(usual, fc.double({ noNaN: true, noDefaultInfinity: true }));
    const sensitivity = fc.integer({ min: -2, max: 2 });

    test("the outfit is complete", () => {
        fc.assert(
            fc.property(finite, sensitivity, (feelsLikeC, level) => {
                expect(weightsOf(dressedFor({ feelsLikeC }, level))).not.toContain(-1);
            })
        );
    });

    test("colder, windier or more sensitive never dresses lighter", () => {
        const drop = fc.integer({ min: 0, max: 80 }).map((tenths) => tenths / 10);
        const wind = fc.constantFrom(0, 35);
        const step = fc.integer({ min: 0, max: 1 });
        fc.assert(
            fc.property(finite, drop, wind, step, (warm, by, windKph, level) => {
                const before = weightsOf(dressedFor({ feelsLikeC: warm }));
                const after = dressedFor({ feelsLikeC: warm - by, windKph }, level);
                weightsOf(after).forEach((weight, slot) =>
                    expect(weight).toBeGreaterThanOrEqual(before[slot])
                );
            })
        );
    });
});

import { outfitAt, tipLine } from "@test/advice";
import { RAIN, accessoryIds, dayAt, during, feels, inSeoul } from "@test/weather";

import { firstOutfit } from "./outfits";
import { withSwap } from "./swaps";

test.each([
    [30, "lightTrousers", "shorts"],
    [24, "skirt", "lightTrousers"]
])(
    "a swap is never applied to its own result: %d° gives %s",
    (degrees, worn, original) => {
        const swaps = { shorts: "lightTrousers", lightTrousers: "skirt" };
        const { bottom, swappedFrom } = outfitAt("07:00", [feels(0, 23, degrees)], {
            swaps
        });
        expect([bottom, swappedFrom[bottom]]).toEqual([worn, original]);
    }
);

test.each([
    [{ umbrella: "raincoat" }, RAIN, ["raincoat"], "Rain until 15:00: wear a raincoat."],
    [
        { hat: "cap", parasol: "sunglasses" },
        { uv: 7 },
        ["cap", "sunglasses", "sunscreen"],
        "Strong sun until 15:00: wear sunscreen and a cap."
    ],
    [
        { hat: "none", parasol: "none" },
        { uv: 7 },
        ["sunscreen"],
        "Strong sun until 15:00: wear sunscreen."
    ]
])("%j changes the cards and the tip", (swaps, readings, ids, tip) => {
    const outfit = outfitAt("13:00", [[13, 14, readings]], { swaps });
    expect([accessoryIds(outfit), tipLine(outfit)]).toEqual([ids, tip]);
});

test("short sleeves in place of a sleeveless top get no cardigan", () => {
    const outfit = outfitAt("07:00", [feels(0, 23, 30)], {
        swaps: { sleeveless: "shortSleeve" }
    });
    expect([outfit.outer, outfit.top, tipLine(outfit)]).toEqual([
        null,
        "shortSleeve",
        "Warm enough for short sleeves."
    ]);
});

test.each([
    [[], ["raincoat", "waterproofShoes"]],
    [[[15, 15, RAIN]], ["waterproofShoes"]]
])("a season's item is swapped too, and listed once with %j", (spans, ids) => {
    const settings = { alertsRain: true, swaps: { umbrella: "raincoat" } };
    const day = dayAt(inSeoul("07:00", "2026-06-15"), during(...spans), settings);
    expect(firstOutfit(day).banners[0].ids).toEqual(ids);
});

test("choosing the item itself undoes its swap and no other", () => {
    expect(withSwap({ hat: "cap", knit: "hoodie" }, "hat", "hat")).toEqual({
        knit: "hoodie"
    });
});

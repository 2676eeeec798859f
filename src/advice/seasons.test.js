import { tipText } from "@/i18n/adviceWords";

import { RAIN, accessoryIds, dayAt, during, inSeoul, wordingOf } from "@test/weather";

import { allDayOutfit, nowOutfit, periodOutfit } from "./outfits";
import { itemsOf } from "./wardrobe";

const ALL_ON = { alertsPollen: true, alertsRain: true, alertsTyphoon: true };
const GALE = { windKph: 45 };

const dayOn = (date, spans = [], options = {}) =>
    dayAt(inSeoul("07:00", date), during(...spans), { ...ALL_ON, ...options });
const seasonsOf = (day) => day.seasons.map(({ id }) => id);
const tipOf = ({ tip }) => tipText(wordingOf(), tip);

test.each([
    ["2026-02-28", [], []],
    ["2026-03-01", ["pollen"], ["mask", "glasses"]],
    ["2026-05-31", ["pollen"], ["mask", "glasses"]],
    ["2026-06-01", ["rain"], ["umbrella", "waterproofShoes"]],
    [
        "2026-07-15",
        ["rain", "typhoon"],
        ["umbrella", "waterproofShoes", "windproofJacket"]
    ],
    ["2026-08-01", ["typhoon"], ["windproofJacket"]],
    ["2026-10-31", ["typhoon"], ["windproofJacket"]],
    ["2026-11-01", [], []]
])("%s at the place is in %j, which adds %j", (date, seasons, seasonItems) => {
    const day = dayOn(date);
    expect(seasonsOf(day)).toEqual(seasons);
    expect(nowOutfit(day)).toMatchObject({ accessories: [], seasonItems });
});

test.each([
    ["2026-04-10", "alertsPollen", []],
    ["2026-07-15", "alertsRain", ["typhoon"]],
    ["2026-07-15", "alertsTyphoon", ["rain"]]
])("on %s, turning off %s leaves %j", (date, toggle, seasons) => {
    expect(seasonsOf(dayOn(date, [], { [toggle]: false }))).toEqual(seasons);
});

test("Tomorrow goes by its own month", () => {
    expect(seasonsOf(dayOn("2026-05-31", [], { offset: 1 }))).toEqual(["rain"]);
});

test("what only the season adds stays out of a day's list of items", () => {
    const outfit = allDayOutfit(dayOn("2026-07-15"));
    expect(outfit.seasonItems).toContain("umbrella");
    expect(itemsOf(outfit)).toEqual(["jacket", "longSleeve", "jeans"]);
});

test("an umbrella for rain is not repeated for the season", () => {
    const outfit = nowOutfit(dayOn("2026-06-15", [[15, 15, RAIN]]));
    expect(accessoryIds(outfit)).toEqual(["umbrella"]);
    expect(outfit.seasonItems).toEqual(["waterproofShoes"]);
});

describe("wind above 40 km/h", () => {
    const storm = [15, 16, { precipProb: 90, code: 63, ...GALE }];

    test("in typhoon season puts a raincoat in the umbrella's place", () => {
        const outfit = nowOutfit(dayOn("2026-08-10", [storm]));
        expect(accessoryIds(outfit)).toEqual(["raincoat"]);
        expect(outfit.seasonItems).toEqual(["windproofJacket"]);
        expect(tipOf(outfit)).toBe(
            "Very strong wind from 15:00 to 17:00: avoid umbrellas, wear a raincoat."
        );
    });

    test.each([
        ["in November", "2026-11-10", {}],
        ["with the alert off", "2026-08-10", { alertsTyphoon: false }]
    ])("%s warns and changes no item", (_, date, options) => {
        const outfit = nowOutfit(dayOn(date, [storm], options));
        expect(accessoryIds(outfit)).toEqual(["umbrella"]);
        expect(tipOf(outfit)).toBe(
            "Very strong wind from 15:00 to 17:00: hold on to your umbrella."
        );
    });

    test("leaves the umbrella for rain in a calmer hour", () => {
        const outfit = nowOutfit(
            dayOn("2026-08-10", [
                [9, 9, RAIN],
                [20, 20, GALE]
            ])
        );
        expect(accessoryIds(outfit)).toEqual(["umbrella"]);
        expect(tipOf(outfit)).toBe(
            "Very strong wind from 20:00 to 21:00: avoid umbrellas while it blows."
        );
    });

    test("that is over leaves the umbrella for the rest of the period", () => {
        const weather = during([6, 11, RAIN], [6, 7, GALE]);
        const day = dayAt(inSeoul("10:00", "2026-08-10"), weather, ALL_ON);
        const outfit = periodOutfit(day, "morning");
        expect(tipOf(outfit)).toBe("Rain until 12:00: take an umbrella.");
        expect(accessoryIds(outfit)).toEqual(["umbrella"]);
    });

    test.each([
        [40, ["umbrella", "waterproofShoes", "windproofJacket"]],
        [40.1, ["waterproofShoes", "windproofJacket"]]
    ])("removes the rainy season's umbrella: %d km/h leaves %j", (windKph, items) => {
        const day = dayOn("2026-07-15", [[20, 20, { windKph }]]);
        expect(nowOutfit(day).seasonItems).toEqual(items);
    });

    test.each([
        [23, ["hat", "parasol", "sunscreen"]],
        [12, ["hat", "sunscreen"]]
    ])("in hour %d, with UV 9 at noon, leaves %j", (hour, ids) => {
        const day = dayOn("2026-08-10", [
            [12, 12, { uv: 9 }],
            [hour, hour, { windKph: 41 }]
        ]);
        expect(accessoryIds(nowOutfit(day))).toEqual(ids);
    });
});

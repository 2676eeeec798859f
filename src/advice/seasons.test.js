import {
    RAIN,
    SETTINGS,
    accessoryIds,
    dayAt,
    during,
    inSeoul,
    snapshotOf
} from "@test/weather";

import { dayOf } from "./day";
import { firstOutfit } from "./outfits";
import { outlookAt } from "./outlook";
import { SEASONS, switchSeason } from "./seasons";
import { typhoonGaleOf } from "./tips";
import { itemsOf } from "./wardrobe";
import { wearerOf } from "./wearer";

const ALL_ON = { alertsPollen: true, alertsRain: true, alertsTyphoon: true };
const JULY = "2026-07-15";
const BERLIN = { lat: 52.52, lon: 13.4, timezone: "Europe/Berlin" };

const dayOn = (date, spans = [], options = {}) =>
    dayAt(inSeoul("07:00", date), during(...spans), { ...ALL_ON, ...options });
const seasonsOf = (day) => day.seasons.map(({ id }) => id);
const addedOn = (...scene) =>
    firstOutfit(dayOn(...scene)).banners.flatMap(({ ids }) => ids);

test.each([
    ["2026-02-28", [], []],
    ["2026-03-01", ["pollen"], ["mask", "glasses"]],
    ["2026-05-31", ["pollen"], ["mask", "glasses"]],
    ["2026-06-01", ["rain"], ["umbrella", "waterproofShoes"]],
    [JULY, ["rain", "typhoon"], ["umbrella", "waterproofShoes", "windproofJacket"]],
    ["2026-08-01", ["typhoon"], ["windproofJacket"]],
    ["2026-10-31", ["typhoon"], ["windproofJacket"]],
    ["2026-11-01", [], []]
])("%s in Seoul is in %j, which adds %j", (date, seasons, ids) => {
    expect([seasonsOf(dayOn(date)), addedOn(date)]).toEqual([seasons, ids]);
});

test.each([
    ["Mumbai", JULY, 19.07, 72.88, ["rain"]],
    ["Lagos", JULY, 6.45, 3.39, ["rain"]],
    ["Miami", JULY, 25.77, -80.19, ["rain"]],
    ["Mexico City", JULY, 19.43, -99.13, ["rain"]],
    ["Manila", JULY, 14.6, 120.98, ["rain", "typhoon"]],
    ["Sapporo", JULY, 43.06, 141.35, ["typhoon"]],
    ["Berlin", JULY, 52.52, 13.4, []],
    ["Sydney", JULY, -33.87, 151.21, []],
    ["Phoenix", JULY, 33.45, -112.07, []],
    ["Berlin", "2026-04-10", 52.52, 13.4, ["pollen"]],
    ["Sydney", "2026-04-10", -33.87, 151.21, []]
])("%s on %s (%d, %d) starts with %j", (_, date, lat, lon, seasons) => {
    expect(seasonsOf(dayOn(date, [], { place: { lat, lon, timezone: "UTC" } }))).toEqual(
        seasons
    );
});

describe("Berlin in July", () => {
    const settings = { ...SETTINGS, ...ALL_ON };
    const turn = (isOn) => (own, season) => ({
        ...own,
        ...switchSeason(season, isOn, wearerOf(own), BERLIN)
    });
    const turnedOn = SEASONS.reduce(turn(true), settings);

    test("has both seasons on sample weather", () => {
        const now = inSeoul("15:00", JULY);
        const outlook = outlookAt(
            { ...snapshotOf(now, undefined, BERLIN), source: "sample" },
            Date.parse(now)
        );
        expect(seasonsOf(dayOf(outlook, JULY, wearerOf(settings)))).toEqual([
            "rain",
            "typhoon"
        ]);
    });

    test("has both once their switches are turned on there", () => {
        expect(seasonsOf(dayOn(JULY, [], { ...turnedOn, place: BERLIN }))).toEqual([
            "rain",
            "typhoon"
        ]);
    });

    test("turns them off for Seoul too", () => {
        expect(seasonsOf(dayOn(JULY, [], SEASONS.reduce(turn(false), turnedOn)))).toEqual(
            []
        );
    });
});

test.each([
    ["2026-04-10", "alertsPollen", []],
    [JULY, "alertsRain", ["typhoon"]],
    [JULY, "alertsTyphoon", ["rain"]]
])("on %s, turning off %s leaves %j", (date, toggle, seasons) => {
    expect(seasonsOf(dayOn(date, [], { [toggle]: false }))).toEqual(seasons);
});

test("Tomorrow goes by its own month", () => {
    expect(seasonsOf(dayOn("2026-05-31", [], { offset: 1 }))).toEqual(["rain"]);
});

test("what only the season adds stays out of a day's list of items", () => {
    expect(itemsOf(firstOutfit(dayOn(JULY)))).toEqual(["jacket", "longSleeve", "jeans"]);
});

test("an umbrella for rain is not repeated for the season", () => {
    const scene = ["2026-06-15", [[15, 15, RAIN]]];
    expect(accessoryIds(firstOutfit(dayOn(...scene)))).toEqual(["umbrella"]);
    expect(addedOn(...scene)).toEqual(["waterproofShoes"]);
});

test.each([
    [40, ["umbrella", "waterproofShoes", "windproofJacket"], undefined],
    [40.1, ["waterproofShoes", "windproofJacket"], inSeoul("20:00", JULY)]
])("in %d km/h, July adds %j, and warns off umbrellas from %p", (windKph, ids, from) => {
    const scene = [JULY, [[20, 20, { windKph }]]];
    expect(addedOn(...scene)).toEqual(ids);
    expect(typhoonGaleOf(firstOutfit(dayOn(...scene)))?.from).toBe(from);
});

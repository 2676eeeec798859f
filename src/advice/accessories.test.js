import { reasonText } from "@/i18n/adviceWords";

import {
    ICE,
    RAIN,
    SNOW,
    accessoryIds,
    dayAt,
    during,
    feels,
    inSeoul,
    wordingOf
} from "@test/weather";

import { allDayOutfit, nowOutfit, periodOutfit } from "./outfits";

const outfitWith = (...spans) => nowOutfit(dayAt(inSeoul("07:00"), during(...spans)));
const reasonsOf = ({ accessories }) =>
    Object.fromEntries(
        accessories.map(({ id, reason }) => [id, reasonText(wordingOf(), reason)])
    );

test.each([
    [{ precipProb: 39, code: 61 }, []],
    [{ precipProb: 40, code: 61 }, ["umbrella"]],
    [{ precipProb: 1, code: 61 }, []],
    [SNOW, ["boots", "gloves"]],
    [ICE, ["boots", "gloves", "umbrella"]],
    [{ precipProb: 71, code: 3, tempC: 15 }, ["umbrella"]],
    [{ precipProb: 71, code: 3, tempC: -5 }, ["boots", "gloves"]],
    [{ precipProb: null, code: 61 }, ["umbrella"]],
    [{ precipProb: null, code: 3 }, []],
    [{ precipProb: null, code: null, uv: null, windKph: null }, []],
    [{ uv: 2.4 }, []],
    [{ uv: 2.5 }, ["sunscreen"]],
    [{ uv: 5.4 }, ["sunscreen"]],
    [{ uv: 5.5 }, ["hat", "parasol", "sunscreen"]]
])("one hour of %j adds %j", (readings, ids) => {
    expect(accessoryIds(outfitWith([15, 15, readings]))).toEqual(ids);
});

test("a period takes its worst hour, not its mean", () => {
    const spans = [0, 0, 1, 2, 4, 6].map((uv, index) => [6 + index, 6 + index, { uv }]);
    const day = dayAt(inSeoul("05:00"), during(...spans));
    expect(accessoryIds(periodOutfit(day, "morning"))).toEqual([
        "hat",
        "parasol",
        "sunscreen"
    ]);
    expect(accessoryIds(periodOutfit(day, "afternoon"))).toEqual([]);
});

test("snow, bitter cold and sun give one pair of gloves and one hat", () => {
    const outfit = outfitWith(feels(0, 23, -8), [9, 9, SNOW], [13, 13, { uv: 7 }]);
    expect(accessoryIds(outfit).join(" ")).toBe(
        "boots gloves parasol scarf sunscreen thermals warmHat"
    );
});

test("each accessory says why, from the worst hour", () => {
    const outfit = outfitWith(
        [14, 16, { precipProb: 50, code: 61 }],
        [15, 15, { precipProb: 70 }],
        [11, 14, { uv: 4 }],
        [13, 13, { uv: 6.6 }]
    );
    expect(reasonsOf(outfit)).toEqual({
        umbrella: "70% at 15:00",
        sunscreen: "UV 7 at 13:00",
        hat: "UV 7 at 13:00",
        parasol: "UV 7 at 13:00"
    });
});

test("a reason names no chance that is unknown", () => {
    const outfit = outfitWith(feels(0, 23, 3), [15, 15, { precipProb: null, code: 61 }]);
    expect(reasonsOf(outfit)).toEqual({
        umbrella: "Rain at 15:00",
        scarf: "For 3°",
        gloves: "For 3°"
    });
});

test("tomorrow's rain puts an umbrella on Tomorrow alone", () => {
    const weather = (hour, day) => (day === 1 && hour === 15 ? RAIN : {});
    const [today, tomorrow] = [0, 1].map((offset) =>
        dayAt(inSeoul("20:00"), weather, { offset })
    );
    expect(accessoryIds(nowOutfit(today))).toEqual([]);
    expect(accessoryIds(allDayOutfit(tomorrow))).toEqual(["umbrella"]);
});

test.each([
    ["02:00", 4, ["umbrella"], []],
    ["02:00", 6, ["umbrella"], ["umbrella"]],
    ["09:59", 9, ["umbrella"], ["umbrella"]],
    ["10:00", 9, [], []],
    ["10:00", 23, ["umbrella"], ["umbrella"]]
])("at %s, rain in hour %d gives Now %j and All day %j", (clock, hour, now, allDay) => {
    const day = dayAt(inSeoul(clock), during([hour, hour, RAIN]));
    expect(accessoryIds(nowOutfit(day))).toEqual(now);
    expect(accessoryIds(allDayOutfit(day))).toEqual(allDay);
});

import { tipText } from "@/i18n/adviceWords";

import {
    ICE,
    RAIN,
    SETTINGS,
    SNOW,
    THUNDER,
    dayAt,
    during,
    feels,
    inSeoul,
    periodsFeel,
    wordingOf
} from "@test/weather";

import { allDayOutfit, hourOutfit, nowOutfit, periodOutfit } from "./outfits";

const dayWith = (clock, spans, options) =>
    dayAt(inSeoul(clock), during(...spans), options);
const tipOf = ({ tip }, options) => tipText(wordingOf(options), tip);
const tipNow = (clock, ...spans) => tipOf(nowOutfit(dayWith(clock, spans)));
const tipTomorrow = (...spans) =>
    tipOf(allDayOutfit(dayWith("20:00", spans, { offset: 1 })));

// The lesser ones come earlier in the day, so that the order of time cannot pass for rank.
const BY_RANK = [
    [
        22,
        { windKph: 41 },
        "Very strong wind from 22:00 to 23:00: hold on to your umbrella."
    ],
    [
        21,
        THUNDER,
        "Thunderstorms from 21:00 to 22:00: take an umbrella and keep near shelter."
    ],
    [18, ICE, "Sleet or ice from 18:00 to 19:00: wear boots that grip."],
    [
        16,
        { feelsLikeC: 35 },
        "Dangerous heat from 16:00 to 17:00: find shade and drink water."
    ],
    [15, { feelsLikeC: -15 }, "Dangerous cold from 15:00 to 16:00: leave no skin bare."],
    [14, SNOW, "Snow from 14:00 to 15:00: wear boots and gloves."],
    [11, RAIN, "Rain from 11:00 to 12:00: take an umbrella."],
    [10, { uv: 6 }, "Strong sun from 10:00 to 11:00: wear sunscreen and a hat."],
    [8, { windKph: 31 }, "Strong wind from 08:00 to 09:00: button up."]
];

test.each(BY_RANK.map(([, , tip], rank) => [tip, rank]))(
    "%j comes before every lesser tip",
    (tip, rank) => {
        const spans = BY_RANK.slice(rank).map(([hour, readings]) => [
            hour,
            hour,
            readings
        ]);
        expect(tipTomorrow(...spans)).toBe(tip);
    }
);

test.each([
    { windKph: 30 },
    { precipProb: 39, code: 95 },
    { feelsLikeC: 34.9 },
    { feelsLikeC: -14.9 },
    { uv: 5.4 }
])("an hour of %j is no cause for a warning", (readings) => {
    expect(tipNow("07:00", [15, 15, readings])).toBe("Cool enough for a jacket.");
});

test.each([
    [30, "Warm enough to go sleeveless."],
    [25, "Warm enough for short sleeves."],
    [21, "Comfortable in a long-sleeve shirt."],
    [18, "A little cool: add a cardigan."],
    [10, "Chilly: wear a coat."],
    [6, "Cold: wrap up in a heavy coat."],
    [-4, "Bundle up: padded coat, scarf and gloves."],
    [-5, "Bitter cold: add a warm hat and thermals."]
])("a plain day of %d° reads %j", (feelsLikeC, tip) => {
    expect(tipNow("07:00", feels(0, 23, feelsLikeC))).toBe(tip);
});

test.each([
    [{ feelsLikeC: -8, uv: 7 }, "Strong sun until 13:00: wear sunscreen."],
    [{ feelsLikeC: 25, windKph: 40 }, "Strong wind until 13:00: avoid anything loose."],
    [{ windKph: 41 }, "Very strong wind until 13:00: take care outside."]
])("%j names nothing that the cards lack", (readings, tip) => {
    expect(tipNow("12:30", [12, 12, readings])).toBe(tip);
});

describe("a tip's times", () => {
    test.each([
        ["07:00", [[15, 16, RAIN]], "Dry until 15:00, then rain: take an umbrella."],
        ["15:30", [[14, 16, RAIN]], "Rain until 17:00: take an umbrella."],
        [
            "15:30",
            [
                [15, 15, RAIN],
                [17, 17, RAIN]
            ],
            "Rain until 18:00: take an umbrella."
        ],
        ["22:00", [[20, 23, RAIN]], "Rain until midnight: take an umbrella."],
        ["22:00", [[0, 23, RAIN]], "Rain into the night: take an umbrella."],
        ["17:00", [[15, 16, RAIN]], "Cool enough for a jacket."]
    ])("at %s, for %j, read %j", (clock, spans, tip) => {
        expect(tipNow(clock, ...spans)).toBe(tip);
    });

    test("name a second spell", () => {
        expect(tipTomorrow([8, 9, RAIN], [18, 19, RAIN])).toBe(
            "Rain from 08:00 to 10:00, and again from 18:00: take an umbrella."
        );
    });

    test.each([
        [THUNDER, "Rain and some thunder from 13:00 to 18:00"],
        [ICE, "Sleet or ice at times from 13:00 to 18:00"],
        [SNOW, "Snow at times from 13:00 to 18:00"]
    ])("span the whole wet spell around an hour of %j", (worst, opening) => {
        const tip = tipTomorrow([13, 17, RAIN], [14, 14, worst]);
        expect(tip.split(": ")[0]).toBe(opening);
    });

    test("do not end a morning's rain where it turns to snow", () => {
        const day = dayWith("07:00", [
            [10, 11, RAIN],
            [12, 15, SNOW]
        ]);
        expect(tipOf(periodOutfit(day, "morning"))).toBe(
            "Rain at times from 10:00 to 16:00: take an umbrella."
        );
    });

    test("follow a 12-hour phone", () => {
        const outfit = allDayOutfit(dayWith("20:00", [[11, 12, RAIN]], { offset: 1 }));
        expect(tipOf(outfit, { uses24Hours: false })).toBe(
            "Rain from 11:00 AM to 1:00 PM: take an umbrella."
        );
    });

    test("tell a spell whole on a period or an hour that it outlasts", () => {
        const day = dayWith("07:00", [
            [10, 13, RAIN],
            [20, 20, RAIN]
        ]);
        const tip = "Rain from 10:00 to 14:00: take an umbrella.";
        expect(tipOf(periodOutfit(day, "afternoon"))).toBe(tip);
        expect(tipOf(hourOutfit(day.outlook, day.hours[11], SETTINGS))).toBe(tip);
    });
});

describe("a period's tip", () => {
    test.each([
        [[21, 22, 14], "morning", "Bring a jacket for the evening."],
        [[21, 10, 14], "morning", "Bring a coat for the afternoon."],
        [[21, 14, 10], "morning", "Bring a coat for the evening."],
        [[10, 21, 10], "morning", "Chilly: wear a coat."],
        [[10, 21, 21], "afternoon", "Comfortable in a long-sleeve shirt."]
    ])("with periods %j, the %s reads %j", (means, name, tip) => {
        expect(tipOf(periodOutfit(dayWith("05:00", periodsFeel(...means)), name))).toBe(
            tip
        );
    });

    test("puts its own wind before a colder evening", () => {
        const day = dayWith("05:00", [
            ...periodsFeel(18, 18, 10),
            [9, 9, { windKph: 35 }]
        ]);
        expect(tipOf(periodOutfit(day, "morning"))).toMatch(/^Strong wind/);
    });

    test("says when it is over, and still gives its outfit", () => {
        const day = dayWith("12:00", [...periodsFeel(10, 15, 15), [9, 9, RAIN]]);
        const morning = periodOutfit(day, "morning");
        expect([tipOf(morning), morning.outer]).toEqual(["The morning is over.", "coat"]);
    });
});

import { tipText } from "@/i18n/tipWords";

import { dayWith, outfitAt, planLines, tipLine, tomorrowWith } from "@test/advice";
import { ICE, RAIN, SNOW, THUNDER, feels, periodsFeel, wordingOf } from "@test/weather";

import { firstOutfit, hourOutfit, periodOutfit } from "./outfits";
import { tipOf } from "./tips";

const tipAt = (clock, ...spans) => tipLine(outfitAt(clock, spans));
const tipTomorrow = (...spans) => tipLine(firstOutfit(tomorrowWith(spans)));
const over = (first, last, readings) => [first, last, readings];

// The lesser ones come earlier in the day, so that the order of time cannot pass for rank.
const BY_RANK = [
    [/^Dangerous heat from 23:00/, feels(23, 23, 39)],
    [/ice from 22:00: wear boots that grip/, over(22, 22, ICE)],
    [/thunder from 19:00: keep near shelter/, over(19, 19, THUNDER)],
    [
        /very strong wind from 16:00: wear a raincoat/,
        over(16, 16, { ...RAIN, windKph: 41 })
    ],
    [/snow from 13:00: wear boots and take an umbrella/, over(13, 13, SNOW)],
    [/^Rain from 10:00 to 11:00: take an umbrella/, over(10, 10, RAIN)],
    [/^Very hot from 09:00 to 10:00/, feels(9, 9, 35)],
    [/^Very strong wind from 08:00 to 09:00/, over(8, 8, { windKph: 41 })],
    [/^Snow underfoot/, over(2, 2, SNOW), over(2, 7, { tempC: 0 })],
    [/^Jacket until 11:00, then you can take it off/, feels(11, 12, 22)],
    [/^Strong sun from 07:00 to 08:00: wear sunscreen and a hat/, over(7, 7, { uv: 6 })],
    [/^Strong wind from 07:00 to 08:00: button up/, over(7, 7, { windKph: 31 })]
];

test.each(BY_RANK.map(([tip], rank) => [tip, rank]))(
    "%p comes before every lesser tip",
    (tip, rank) => {
        expect(
            tipTomorrow(...BY_RANK.slice(rank).flatMap(([, ...spans]) => spans))
        ).toMatch(tip);
    }
);

test.each([
    [
        [over(0, 23, { feelsLikeC: -38, windKph: 43 })],
        /^Dangerous cold/,
        [/Dangerous cold/, /Very strong wind/]
    ],
    [
        [feels(0, 23, 44), over(14, 14, { windKph: 42 })],
        /^Dangerous heat/,
        [/Dangerous heat/, /Very strong wind/]
    ],
    [
        [over(15, 17, THUNDER), over(21, 21, { windKph: 45 })],
        /^Thunderstorms from 15:00 to 18:00/,
        [/Thunder/, /Very strong wind/]
    ],
    [
        [over(7, 19, RAIN), over(7, 7, SNOW)],
        /^Snow, then rain, until 20:00/,
        [/Snow, then rain/]
    ],
    [
        [over(9, 17, { ...RAIN, precipProb: 95, windKph: 58 })],
        /^Rain from 09:00 to 18:00, with very strong wind: wear a raincoat\.$/,
        [/Rain/, /Very strong wind/]
    ]
])("one hazard does not hide another in %j", (spans, tip, steps) => {
    const outfit = outfitAt("07:10", spans);
    expect(tipLine(outfit)).toMatch(tip);
    expect(planLines(outfit)).toEqual(steps.map((step) => expect.stringMatching(step)));
});

test.each([
    { windKph: 30 },
    { precipProb: 39, code: 95 },
    { feelsLikeC: 34.4 },
    { uv: 5.4 }
])("an hour of %j is no cause for a warning", (readings) => {
    expect(tipAt("07:00", [15, 15, readings])).toBe("Cool enough for a jacket.");
});

test.each([
    [30, "Warm enough to go sleeveless."],
    [25, "Warm enough for short sleeves."],
    [21, "Comfortable in a long-sleeve shirt."],
    [18, "A little cool: add a cardigan."],
    [10, "Chilly: wear a coat."],
    [6, "Cold: wrap up in a heavy coat."],
    [-4, "Bundle up: padded coat, scarf and gloves."],
    [-14.5, "Bitter cold: add a warm hat and thermals."],
    [-14.6, "Very cold into the night: cover your ears and hands."]
])("a plain day of %d° reads %j", (feelsLikeC, tip) => {
    expect(tipAt("07:00", feels(0, 23, feelsLikeC))).toBe(tip);
});

test.each([
    [{ feelsLikeC: -8, uv: 7 }, "Strong sun until midnight: wear sunscreen."],
    [{ feelsLikeC: 25, windKph: 40 }, "Strong wind until midnight: avoid anything loose."]
])("%j names nothing that the cards lack", (readings, tip) => {
    expect(tipAt("12:30", [12, 23, readings])).toBe(tip);
});

describe("a tip's times", () => {
    test.each([
        ["07:00", [over(15, 16, RAIN)], "Dry until 15:00, then rain: take an umbrella."],
        [
            "02:00",
            [over(3, 3, RAIN), over(15, 16, RAIN)],
            "Rain from 15:00 to 17:00: take an umbrella."
        ],
        [
            "15:30",
            [over(15, 15, RAIN), over(17, 17, RAIN)],
            "Rain until 18:00: take an umbrella."
        ],
        ["22:00", [over(20, 23, RAIN)], "Rain until midnight: take an umbrella."],
        ["22:00", [over(0, 23, RAIN)], "Rain into the night: take an umbrella."],
        ["17:00", [over(15, 16, RAIN)], "Cool enough for a jacket."]
    ])("at %s, for %j, read %j", (clock, spans, tip) => {
        expect(tipAt(clock, ...spans)).toBe(tip);
    });

    test.each([
        [[over(4, 10, RAIN)], "Rain until 11:00"],
        [[over(0, 23, RAIN)], "Rain from 07:00 into the night"],
        [
            [over(8, 9, RAIN), over(18, 19, RAIN)],
            "Rain from 08:00 to 10:00, and again from 18:00"
        ],
        [
            [over(7, 9, RAIN), over(20, 21, THUNDER)],
            "Rain from 07:00 to 10:00, and thunder from 20:00"
        ],
        [
            [over(7, 9, RAIN), over(13, 13, RAIN), over(20, 21, THUNDER)],
            "Rain at times from 07:00 to 14:00, and thunder from 20:00"
        ],
        [
            [over(8, 9, SNOW), over(18, 19, RAIN)],
            "Snow from 08:00 to 10:00, and rain from 18:00"
        ],
        [
            [over(13, 17, RAIN), over(14, 14, THUNDER)],
            "Rain from 13:00 to 18:00, with thunder from 14:00"
        ]
    ])("tomorrow, for %j, read %j", (spans, weather) => {
        expect(tipTomorrow(...spans).split(": ")[0]).toBe(weather);
    });

    test("follow a 12-hour phone", () => {
        const day = tomorrowWith([[11, 12, RAIN]]);
        expect(
            tipText(wordingOf({ uses24Hours: false }), tipOf(firstOutfit(day)), day)
        ).toBe("Rain from 11:00 AM to 1:00 PM: take an umbrella.");
    });

    test("tell the end of a spell that outlasts a period or an hour", () => {
        const day = dayWith("07:00", [
            over(10, 11, RAIN),
            over(12, 13, SNOW),
            over(20, 20, RAIN)
        ]);
        expect(tipLine(periodOutfit(day, "morning"))).toBe(
            "Rain, then snow, from 10:00 to 14:00: take an umbrella."
        );
        expect(tipLine(hourOutfit(day, day.hours[12]))).toBe(
            "Snow until 14:00: wear boots and gloves."
        );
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
        expect(tipLine(periodOutfit(dayWith("05:00", periodsFeel(...means)), name))).toBe(
            tip
        );
    });

    test("says when it is over, and still gives its outfit", () => {
        const morning = periodOutfit(
            dayWith("12:00", [...periodsFeel(10, 15, 15), [9, 9, RAIN]]),
            "morning"
        );
        expect([tipLine(morning), morning.outer]).toEqual([
            "The morning is over.",
            "coat"
        ]);
    });
});

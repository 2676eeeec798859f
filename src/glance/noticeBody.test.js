import { loadLanguage } from "@/i18n/translator";

import {
    ICE,
    RAIN,
    SETTINGS,
    SNOW,
    THUNDER,
    during,
    feels,
    inSeoul,
    outlookOf,
    periodsFeel,
    wordingOf
} from "@test/weather";

import noticeBody from "./noticeBody";

const ALL_ON = { alertsPollen: true, alertsRain: true, alertsTyphoon: true };
const CHILLY = [0, 23, { tempC: 12, feelsLikeC: 9 }];
const CLOTHES = "12° / feels 9° · Coat, knit, jeans";
const COLD_NIGHT = feels(20, 23, 5);

const linesOn = (date, spans, wording) => {
    const outlook = outlookOf(inSeoul("07:00", date), during(CHILLY, ...spans));
    return noticeBody(wordingOf(wording), outlook, { ...SETTINGS, ...ALL_ON }).split(
        "\n"
    );
};
const linesWith = (...spans) => linesOn("2026-11-09", spans);

test.each([
    [{}, CLOTHES],
    [{ uv: 9 }, CLOTHES],
    [RAIN, `${CLOTHES} · Bring an umbrella`],
    [SNOW, `${CLOTHES} · Wear boots and gloves`]
])("%j later in the day is the one line %j", (readings, line) => {
    expect(linesWith([23, 23, readings])).toEqual([line]);
});

test("sleet asks for both, and warns of ice", () => {
    expect(linesWith([8, 9, ICE])).toEqual([
        `${CLOTHES} · Bring an umbrella · Wear boots and gloves`,
        "Sleet or ice from 08:00 to 10:00: wear boots that grip."
    ]);
});

test("an umbrella always means rain still to come", () => {
    expect(linesWith([3, 6, RAIN])).toEqual([CLOTHES]);
    expect(linesOn("2026-07-15", [])).toEqual([CLOTHES]);
});

test("a typhoon's rain asks for the raincoat, not an umbrella", () => {
    expect(linesOn("2026-08-10", [[15, 16, { precipProb: 90, windKph: 45 }]])).toEqual([
        `${CLOTHES} · Wear a raincoat`,
        "Very strong wind from 15:00 to 17:00: avoid umbrellas, wear a raincoat."
    ]);
});

test("a warm morning lists no outer layer, in the user's unit", () => {
    expect(
        linesOn("2026-11-09", [[0, 23, { tempC: 25, feelsLikeC: 30 }]], { unit: "F" })
    ).toEqual(["77° / feels 86° · Sleeveless top, shorts"]);
});

test.each([
    ["2026-03-01", [[15, 15, THUNDER], COLD_NIGHT], /^Thunderstorms from 15:00/],
    ["2026-03-01", [feels(15, 15, 36)], /^Dangerous heat from 15:00/],
    ["2026-03-01", [feels(22, 22, -16)], /^Dangerous cold from 22:00/],
    ["2026-03-01", [[15, 15, RAIN], COLD_NIGHT], /^Pollen season starts/],
    ["2026-06-01", [], /^Rainy season starts/],
    ["2026-07-01", [], /^Typhoon season starts/],
    ["2026-03-02", [COLD_NIGHT], /^Out late\? Take a heavy coat/],
    ["2026-04-01", periodsFeel(9, 20, 15), /^Out all day\? Swap the knit/]
])("on %s, with %j, the second line is %p", (date, spans, line) => {
    expect(linesOn(date, spans).slice(1)).toEqual([expect.stringMatching(line)]);
});

test("a Korean body has no English in it", async () => {
    await loadLanguage("ko");
    const lines = linesOn("2026-03-01", [[15, 15, RAIN]], { language: "ko" });
    expect(lines[0]).toMatch(/12°.*9°.*코트.*우산/);
    expect(lines.join()).not.toMatch(/[a-z]/i);
});

import { changeText } from "@/i18n/adviceWords";

import { dayAt, during, feels, inSeoul, periodsFeel, wordingOf } from "@test/weather";

import { oneChange } from "./oneChange";
import { nowOutfit } from "./outfits";

const adviceAt = (clock, spans, settings) => {
    const day = dayAt(inSeoul(clock), during(...spans), settings);
    const outfit = nowOutfit(day);
    const change = oneChange(day, outfit);
    return { outer: outfit.outer, change: change && changeText(wordingOf(), change) };
};

test("14° at 19:00 and 7° at 22:00 is a jacket, with a heavy coat for later", () => {
    const spans = [feels(19, 19, 14), feels(20, 21, 10), feels(22, 23, 7)];
    expect(adviceAt("19:00", spans)).toEqual({
        outer: "jacket",
        change: "Out late? Take a heavy coat."
    });
});

test.each([
    ["a steady day", "07:00", [], null],
    ["cold that comes at 23:00", "19:00", [feels(23, 23, 0)], null],
    ["cold that is over", "13:00", [feels(0, 12, 0)], null],
    ["the day's last hour", "23:30", [], null],
    ["a cold afternoon", "09:00", [feels(15, 16, 10)], "Out at 15:00? Take a coat."],
    [
        "a warm afternoon",
        "11:59",
        periodsFeel(10, 24, 15),
        "Out all day? Swap the knit for a long-sleeve shirt."
    ],
    [
        "a hot afternoon",
        "07:00",
        periodsFeel(21, 30, 25),
        "Out all day? Swap the long sleeves for short ones."
    ],
    ["a warm evening, from noon", "12:00", periodsFeel(10, 10, 24), null],
    ["one warm hour", "07:00", [feels(0, 23, 9), feels(14, 14, 14)], null],
    [
        "a warm afternoon and a cold night",
        "07:00",
        periodsFeel(10, 24, 6),
        "Out late? Take a heavy coat."
    ]
])("%s at %s", (_, clock, spans, change) => {
    expect(adviceAt(clock, spans).change).toBe(change);
});

test("the change follows the cold sensitivity", () => {
    const { change } = adviceAt("12:00", periodsFeel(16, 16, 13), { coldSensitivity: 2 });
    expect(change).toBe("Out late? Take a coat.");
});

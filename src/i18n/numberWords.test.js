import { wordingOf } from "@test/weather";

const inUnit = (unit) => wordingOf({ unit });

test.each([
    [-0.4, "C", "0°"],
    [-0.5, "C", "0°"],
    [-0.6, "C", "-1°"],
    [22.5, "C", "23°"],
    [-17.9, "F", "0°"],
    [0, "F", "32°"],
    [22.5, "F", "73°"],
    [null, "C", "–"],
    [null, "F", "–"]
])("%p °C in °%s shows %j", (celsius, unit, text) => {
    expect(inUnit(unit).temp(celsius)).toBe(text);
});

test("a difference converts without the 32", () => {
    expect(["C", "F"].map((unit) => inUnit(unit).difference(8))).toEqual(["8°", "14°"]);
});

test.each([
    [8, 22, "8° to 22°"],
    [-8, -2, "-8° to -2°"],
    [-0.4, 3, "0° to 3°"],
    [7.6, 8.4, "8°"],
    [null, null, "–"]
])("the range from %p to %p shows %j", (from, to, text) => {
    expect(inUnit("C").range(from, to)).toBe(text);
});

test("an unknown chance is a dash, never 0", () => {
    expect([null, 0].map(inUnit("C").percent)).toEqual(["–", "0%"]);
});

test("a temperature is spoken in words", () => {
    expect([9, 1.2, null].map(inUnit("C").spokenTemp)).toEqual([
        "9 degrees",
        "1 degree",
        "unknown"
    ]);
});

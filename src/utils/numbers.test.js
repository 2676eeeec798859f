import { commonest, highest, lowest, mean, peak, round } from "./numbers";

test("halves go up, and nothing rounds to minus zero", () => {
    expect([2.5, 2.49, -2.5, -0.4].map(round)).toEqual([3, 2, -2, 0]);
});

test("a figure that is a half on paper goes up", () => {
    expect(round(16.4 - 0.9)).toBe(16);
});

test.each([
    [lowest, 2],
    [highest, 6],
    [mean, 4]
])("%p passes over unknown values", (combine, expected) => {
    expect(combine([null, 2, 6])).toBe(expected);
    expect(combine([null])).toBeNull();
});

test("ties go to the first", () => {
    expect(peak([1, -3, 3], Math.abs)).toBe(-3);
    expect(commonest(["fog", "clear", "cloudy", "cloudy", "clear"])).toBe("clear");
});

import hourPoint from "./hourPoint";

const RAIN_CODES = [51, 53, 55, 61, 63, 65, 80, 81, 82, 95, 96, 99];
const FREEZING_CODES = [56, 57, 66, 67];
const SNOW_CODES = [71, 73, 75, 77, 85, 86];

test.each([
    [RAIN_CODES, 0, 0.1, "rain"],
    [RAIN_CODES, 0, 0, "mix"],
    [[53], 80, -6, "mix"],
    [FREEZING_CODES, 0, 5, "mix"],
    [SNOW_CODES, 0, 5, "snow"],
    [[...FREEZING_CODES, ...SNOW_CODES], 0, 5.1, "rain"],
    [[73], 80, 19, "rain"],
    [[0, 3, 48, 42, null], 39, 15, "none"],
    [[3, 42, null], 40, 0, "snow"],
    [[3, 42, null], 40, 0.1, "mix"],
    [[3, 42, null], 40, 2, "mix"],
    [[3, 42, null], 40, 2.1, "rain"]
])("codes %j at %d percent and %d° are %s", (codes, precipProb, tempC, precipType) => {
    for (const code of codes) {
        const readings = { code, precipProb, tempC, feelsLikeC: tempC - 4 };
        expect(hourPoint("2026-11-09T09:00+09:00", readings).precipType).toBe(precipType);
    }
});

import hourPoint from "./hourPoint";

test.each([
    [[51, 53, 55, 61, 63, 65, 80, 81, 82, 95, 96, 99], 0, -5, "rain"],
    [[56, 57, 66, 67], 0, 15, "mix"],
    [[71, 73, 75, 77, 85, 86], 0, 15, "snow"],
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

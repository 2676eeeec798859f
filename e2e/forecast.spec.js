import { expect, test } from "./support/test";

test("days with the same low and high have the same bar, on the week's scale", async ({
    app,
    provider
}) => {
    const DAYS = [
        [25.5, 26.6],
        [26.4, 27.4],
        [26, 28],
        [27, 28],
        [27, 28]
    ];
    provider.weather = (hour, day) => ({ feels: DAYS[day]?.[Number(hour >= 12)] ?? 0 });
    await app.open("/forecast");
    const [first, second, third, fourth] = await Promise.all(
        [0, 1, 2, 3].map((index) => app.get("day-span").nth(index).boundingBox())
    );
    expect([second.x, second.width]).toEqual([first.x, first.width]);
    expect(third.x).toBe(first.x);
    expect(fourth.x).toBeGreaterThan(first.x);
    expect(fourth.x + fourth.width).toBeCloseTo(third.x + third.width, 0);
});

test("a screen reader hears a row whole", async ({ app, provider }) => {
    provider.weather = (hour) => hour === 15 && { feels: 16, chance: 70, code: 61 };
    await app.open("/forecast");
    await expect(app.get("day-row").nth(2)).toHaveAccessibleName(
        "Saturday 14 Nov Rain, 70% chance of rain or snow Low 14 degrees, High 16 degrees " +
            "Jacket, long sleeves, jeans, umbrella"
    );
});

test("a row with no hours is heard as its day and No forecast", async ({
    app,
    provider
}) => {
    provider.weather = (_, day) => day === 2 && { temp: null };
    await app.open("/forecast");
    await expect(app.get("day-row").nth(2)).toHaveAccessibleName(
        "Saturday 14 Nov No forecast"
    );
});

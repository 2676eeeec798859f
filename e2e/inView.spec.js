import { SEOUL } from "./support/places";
import { SCREENS } from "./support/screens";
import { onboarded } from "./support/storage";
import { spotOn, tapSpot } from "./support/taps";
import { expect, test } from "./support/test";

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

const expectWhollyInView = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

test("the time picker opens in view, also from the foot of the screen", async ({
    app,
    page
}) => {
    await app.open("/settings", SCREENS["the time picker"].stored);
    await tapSpot(page, await spotOn(app.get("notify-time"), [[50, 50]]));
    await expectWhollyInView(app.get("time-picker"));
});

test("a place added to a long list is shown, as the active one", async ({ app }) => {
    const places = Array.from({ length: 49 }, (_, lat) => ({
        ...SEOUL,
        id: `${lat}`,
        name: `Place ${lat}`,
        lat
    }));
    await app.open("/locations", onboarded({ places }));
    await app.addCity("Lyon");
    await expectWhollyInView(app.button("Lyon"));
    await expect(app.button("Lyon")).toHaveAttribute("aria-current", "true");
});

for (const language of ["en", "fr", "ko"]) {
    test(`in ${language}, onboarding's slider stays put while its outfit changes`, async ({
        app,
        page
    }) => {
        await page.goto("/");
        await app.tap(`language-${language}`, "next", "next");
        await expectWhollyInView(app.get("notify"));
        const box = await app.get("sensitivity").boundingBox();
        for (const [key, item] of [
            ["Home", "item-cardigan"],
            ["End", "item-coat"]
        ]) {
            await app.get("sensitivity").press(key);
            await expectWhollyInView(app.get(item));
            expect(await app.get("sensitivity").boundingBox()).toEqual(box);
        }
    });
}

test("a day's hours open Settings at the steppers, wherever it was scrolled to", async ({
    app
}) => {
    await app.open("/settings");
    for (const way of [["tab-today"], ["tab-forecast", "day-row"]]) {
        await app.get("restore").scrollIntoViewIfNeeded();
        for (const testId of way) await app.get(testId).last().click();
        await app.tap("own-hours");
        await expectWhollyInView(app.get("leave-earlier"));
        await expectWhollyInView(app.get("home-later"));
        await app.expectRoute("/settings");
    }
});

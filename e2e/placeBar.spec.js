import { JACKET } from "./support/app";
import { HOUR, SECOND } from "./support/clock";
import { allowLocation, launchOffline } from "./support/device";
import { AUCKLAND, SEOUL } from "./support/places";
import { onboarded } from "./support/storage";
import { expect, test } from "./support/test";

test.describe("after using the current location in Seoul", () => {
    test.beforeEach(async ({ app, context }) => {
        await allowLocation(context, SEOUL);
        await app.open("/today", onboarded({ places: [] }));
        await expect(app.get("place-name")).toHaveText(/Near Seoul.*Current location/);
    });

    test("a launch with no position calls it the last known location", async ({
        app,
        context
    }) => {
        await allowLocation(context, null);
        await app.reopenAfter(72 * HOUR, "/today");
        await expect(app.get("updated")).toHaveText("Updated 09:00");
        await app.expectOutfit(JACKET);
        await expect(app.get("place-note")).toHaveText("Last known location");
    });

    test("an offline launch far away shows no outfit", async ({ app, context, page }) => {
        await allowLocation(context, AUCKLAND);
        await launchOffline(page);
        await app.reopenAfter(12 * HOUR, "/today");
        await expect(app.get("retry")).toBeVisible();
        await expect(app.get("place-name")).toHaveText("Current location");
    });
});

test("a browser's yes that brings no position is given ten seconds", async ({
    app,
    clock,
    context,
    page
}) => {
    await page.addInitScript(() => {
        window.positionReads = 0;
        navigator.geolocation.getCurrentPosition = () => (window.positionReads += 1);
    });
    await app.open("/locations");
    await app.tap("current-location");
    await clock.pass(30 * SECOND);
    await app.expectText("Finding your position");
    await allowLocation(context, SEOUL);
    await page.waitForFunction(() => window.positionReads === 2);
    await clock.pass(10 * SECOND);
    await app.expectText("Your position could not be found");
});

for (const language of ["en", "fr"]) {
    test(`at 320 points in ${language}, a long name and an old cache fit the header and footer`, async ({
        app,
        page
    }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        const places = [{ ...SEOUL, name: "W".repeat(40) }];
        await app.open("/today", onboarded({ places, language }));
        await app.expectOutfit(JACKET);
        await launchOffline(page);
        await app.reopenAfter(22 * HOUR, "/today");
        await expect(app.get("stale")).toBeInViewport({ ratio: 1 });
        await expect(app.get("place-name")).toBeInViewport({ ratio: 1 });
        const name = await app
            .get("attribution")
            .getByText("Open-Meteo.com")
            .boundingBox();
        expect(name.height, "one line of small print").toBeLessThan(20);
    });
}

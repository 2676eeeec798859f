import { MINUTE } from "./support/clock";
import { expect, test } from "./support/test";

test.beforeEach(({ app }) => app.open("/premium"));

test("a cancelled or failed purchase changes nothing, and can be retried", async ({
    app,
    page
}) => {
    for (const outcome of ["cancel", "failure"]) {
        await app.tap(`outcome-${outcome}`);
        await app.button("Buy 1 month").click();
    }
    await app.expectText("The purchase failed and nothing was charged.");
    await app.tap("restore");
    await app.expectText("There is no purchase to restore.");

    await app.tap("outcome-success");
    await app.button("Buy 1 month").click();
    await app.expectText("Premium is active until 12 December 2026.");
    await page.goto("/today");
    await expect(app.get("outfit")).toBeVisible();
    await expect(app.get("ad")).toBeHidden();
});

test("a lapse brings back 07:00 and the ad", async ({ app, clock }) => {
    await app.tap("outcome-lapse");
    await app.button("Buy 1 month").click();
    await app.button("Back").click();
    await app.tap("notify", "notify-time", "notify-hour-05");
    await expect(app.get("notify-time")).toContainText("05:00");

    await clock.pass(2 * MINUTE);
    await expect(app.get("notify-time")).toContainText("07:00");
    await expect(app.get("next-notice")).toContainText("Fri 13 Nov, 07:00");
    await app.tap("tab-today");
    await expect(app.get("ad")).toBeVisible();
});

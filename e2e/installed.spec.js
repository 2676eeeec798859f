import { cpSync } from "node:fs";

import { COAT, JACKET } from "./support/app";
import { HOUR, MINUTE } from "./support/clock";
import deploy from "./support/deploy.mjs";
import { whileAway } from "./support/device";
import { test as base, expect } from "./support/test";

// Each test serves a copy of the build, so that it can deploy over it.
const test = base.extend({
    folder: ({ folder }, provide, { outputDir }) => {
        cpSync(folder, `${outputDir}/site`, { recursive: true });
        return provide(`${outputDir}/site`);
    }
});

const FIRST_TITLE = "Weather Based Outfit";

test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(() =>
        navigator.serviceWorker?.addEventListener("controllerchange", () => {
            sessionStorage.workers = Number(sessionStorage.workers ?? 0) + 1;
        })
    );
    await app.open("/");
    await app.expectOutfit(JACKET);
    await expectWorkersSoFar(page, 1);
});

const expectWorkersSoFar = (page, count) =>
    expect.poll(() => page.evaluate(() => Number(sessionStorage.workers))).toBe(count);

/** Each of these needs a script that a launch does not load. */
const searchAndSwitchLanguage = async (app) => {
    await app.tap("place-name");
    await app.get("place-query").fill("Lisb");
    await expect(app.get("place-result").first()).toContainText("Lisbon");
    await app.tap("tab-settings", "language-fr");
    await expect(app.get("tab-today")).toContainText("Aujourd");
};

test("the browser offers to install it", async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
    const reasons = installabilityErrors.map(({ errorId }) => errorId);
    expect(reasons.filter((reason) => reason !== "in-incognito")).toEqual([]);

    const { errors, data } = await session.send("Page.getAppManifest");
    const { display, icons } = JSON.parse(data);
    expect({ errors, display }).toEqual({ errors: [], display: "standalone" });
    for (const { src, sizes } of icons) {
        const png = await (await context.request.get(src)).body();
        expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
    }
});

test("offline, it launches at any route, with its fonts, cities and languages", async ({
    app,
    context,
    page,
    server
}) => {
    await server.close();
    await context.setOffline(true);
    await app.reopenAfter(HOUR, "/forecast");
    await expect(app.get("day-row")).toHaveCount(5);

    await app.reopenAfter(HOUR, "/");
    await app.expectOutfit(JACKET);
    await expect(app.get("updated")).toHaveText("Updated 09:00");
    await expect
        .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
        .toEqual(Array(4).fill("loaded"));
    await searchAndSwitchLanguage(app);
});

test("a page that stays open through two deploys keeps working", async ({
    app,
    clock,
    folder,
    page,
    provider
}) => {
    // With a fresh forecast, this launch has not loaded the network code either.
    await page.reload();
    await app.expectOutfit(JACKET);
    for (const [index, title] of ["Second", "Third"].entries()) {
        await whileAway(page, () => deploy(folder, title));
        await expectWorkersSoFar(page, index + 2);
    }

    provider.weather = () => ({ feels: 10 });
    await clock.pass(31 * MINUTE);
    await app.expectOutfit(COAT);
    await searchAndSwitchLanguage(app);
    await expect(page).toHaveTitle(FIRST_TITLE);
});

test("a deploy is there at the second launch, though another tab stays open", async ({
    app,
    context,
    folder,
    page
}) => {
    await (await context.newPage()).goto("/settings");
    await deploy(folder, "Second");
    await page.reload();
    await expectWorkersSoFar(page, 2);

    await page.reload();
    await expect(page).toHaveTitle("Second");
    await app.expectOutfit(JACKET);
    await searchAndSwitchLanguage(app);
});

test("the provider's replies are never cached", async ({ app, page, provider }) => {
    for (const [feels, outfit] of [
        [10, COAT],
        [14, JACKET]
    ]) {
        provider.weather = () => ({ feels });
        await app.reopenAfter(HOUR, "/");
        await app.expectOutfit(outfit);
    }
    await app.tap("place-name");
    await app.get("place-query").fill("Lisb");
    await expect.poll(() => provider.searches).not.toHaveLength(0);

    const cached = await page.evaluate(async () => {
        const stores = await Promise.all(
            (await caches.keys()).map((n) => caches.open(n))
        );
        const requests = await Promise.all(stores.map((store) => store.keys()));
        return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain("/index.html");
    expect(cached.filter((path) => path.startsWith("/v1/"))).toEqual([]);
});

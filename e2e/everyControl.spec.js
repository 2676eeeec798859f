import fc from "fast-check";

import { driveApp } from "./support/app";
import { startClock } from "./support/clock";
import { allowLocation } from "./support/device";
import { IN_FRONT } from "./support/inFront.mjs";
import { SEOUL } from "./support/places";
import { SCREENS } from "./support/screens";
import { readStored, seedStorage } from "./support/storage";
import { rest, spotOn, tapSpot } from "./support/taps";
import { expect, test } from "./support/test";
import { JULY_MORNING, eventfulDay } from "./support/tours";

const SEED = 7;
const CONTROLS = `:is([role=button], [role=radio], [role=switch], [role=slider])${IN_FRONT}`;
const MEANT_TO_REPEAT = /^hour$|-(earlier|later)$/;
const RECORDS = ["settings", "places", "entitlement", "purchases"];
const UUID = /[\da-f-]{36}/g;

const percent = fc.integer({ min: 5, max: 95 });
const GESTURES = fc.sample(
    fc.record({
        gap: fc.integer({ min: 150, max: 250 }),
        aims: fc.array(fc.tuple(percent, percent), { minLength: 12 })
    }),
    { seed: SEED, numRuns: 100, unbiased: true }
);

const idsOf = (controls) =>
    controls.evaluateAll((nodes) => nodes.map((node) => node.dataset.testid ?? ""));

const shownOn = async (page) => `${page.url()} ${await idsOf(page.locator(CONTROLS))}`;

const outcomeOn = async (page) => {
    const records = await Promise.all(RECORDS.map((name) => readStored(page, name)));
    return [await shownOn(page), ...records].map((text) => text?.replace(UUID, "new"));
};

/** One of two phones that do the same, but for the second tap. */
const phoneOn = async (page, { route, stored, reach, landmark, part }) => {
    const app = driveApp(page);
    await allowLocation(page.context(), SEOUL);
    await seedStorage(page, stored);
    const open = async () => {
        await page.goto(route);
        await reach?.(app);
        await app.get(landmark).first().waitFor();
        if (reach) await rest(page);
    };
    await open();
    return {
        page,
        controls: (part?.(app) ?? page).locator(CONTROLS),
        async reopen() {
            await page.evaluate(() => [localStorage.clear(), sessionStorage.clear()]);
            await open();
        }
    };
};

const tapEveryControl = async (screen, browser, { clock, page, provider }) => {
    provider.weather = eventfulDay;
    const otherPage = await browser.newPage();
    for (const each of [clock, await startClock(otherPage)]) await each.set(JULY_MORNING);
    const phones = await Promise.all([otherPage, page].map((on) => phoneOn(on, screen)));
    const [once, twice] = phones;
    const onBoth = (act) => Promise.all(phones.map(act));
    const atFirst = await shownOn(page);
    let tapped = 0;

    for (const [index, id] of (await idsOf(twice.controls)).entries()) {
        if (MEANT_TO_REPEAT.test(id)) continue;
        if ((await shownOn(page)) !== atFirst) await onBoth(({ reopen }) => reopen());
        const { gap, aims } = GESTURES[index];
        const spots = await onBoth(({ controls }) => spotOn(controls.nth(index), aims));
        if (!spots[0]) continue;

        const control = await twice.controls.nth(index).ariaSnapshot();
        await Promise.all([
            tapSpot(once.page, spots[0]),
            tapSpot(twice.page, spots[1], [gap])
        ]);
        await expect(async () => {
            const [afterOne, afterTwo] = await onBoth((phone) => outcomeOn(phone.page));
            expect(afterTwo, control).toEqual(afterOne);
        }).toPass({ timeout: 5000 });
        tapped += 1;
    }
    expect(tapped).toBeGreaterThan(1);
    await otherPage.close();
};

for (const [name, screen] of Object.entries(SCREENS)) {
    test.describe(name, () => {
        test.use({ build: screen.build, hasTouch: true });
        test("a double tap on any control leaves what one tap would", ({
            browser,
            world
        }) => tapEveryControl(screen, browser, world));
    });
}

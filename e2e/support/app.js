import { expect } from "@playwright/test";

import { IN_FRONT } from "./inFront.mjs";
import { onboarded, seedStorage } from "./storage";

/** The sorted ids of the items that `locator` holds. */
const itemsIn = (locator) =>
    locator
        .getByTestId(/^item-/)
        .evaluateAll((items) =>
            items.map((item) => item.dataset.testid.slice("item-".length)).sort()
        );

export const expectItems = (locator, ids) =>
    expect.poll(() => itemsIn(locator)).toEqual([...ids].sort());

// The bands of the clothes table that the tests use most.
export const SHORT_SLEEVES = ["shortSleeve", "lightTrousers"];
export const JACKET = ["jacket", "longSleeve", "jeans"];
export const COAT = ["coat", "knit", "jeans"];
export const HEAVY_COAT = ["heavyCoat", "knit", "warmTrousers"];

/** What a user does with the app, and sees in it. */
export function driveApp(page, clock) {
    const inFront = (locator) => locator.and(page.locator(IN_FRONT));
    const get = (testId) => inFront(page.getByTestId(testId));
    const button = (name) => page.getByRole("button", { name, exact: true });
    const app = {
        get,
        button,
        /** Launches on `route` with the records of `stored`. */
        async open(route, stored = onboarded()) {
            await seedStorage(page, stored);
            await page.goto(route);
        },
        /** Shuts the app, and launches it on `route` once `duration` has passed. */
        async reopenAfter(duration, route) {
            await page.goto("about:blank");
            await clock.set(clock.now + duration);
            await page.goto(route);
        },
        /** Launches for the first time, and goes on to onboarding's second step. */
        async install() {
            await page.goto("/");
            await get("next").click();
        },
        async tap(...testIds) {
            for (const testId of testIds) await get(testId).click();
        },
        async addCity(name) {
            await get("place-query").fill(name);
            await get("place-result").filter({ hasText: name }).first().click();
        },
        async switchPlace(name) {
            await app.tap("place-name");
            await get("place-row").getByText(name).click();
        },
        async rename(from, to) {
            await button(`Rename ${from}`).click();
            await page.getByRole("textbox", { name: "Name" }).fill(to);
            await button("Save").click();
        },
        async deletePlace(name) {
            await button(`Delete ${name}`).click();
            await button("Delete").click();
        },
        expectOutfit: (ids) => expectItems(get("outfit"), ids),
        expectRoute: (path) => expect(page).toHaveURL(path),
        expectText: (text) => expect(inFront(page.getByText(text)).first()).toBeVisible()
    };
    return app;
}

import { test as base, expect } from "@playwright/test";

import isStagedFailure from "../../test/isStagedFailure";
import { driveApp } from "./app";
import { BUILDS } from "./builds";
import { startClock } from "./clock";
import { createProvider } from "./provider";
import { serveFolder } from "./webBuild.mjs";

// Chromium's hint whenever anything, axe too, measures a covered screen.
const COVERED_HINT = "Rendering was performed in a subtree hidden by content-visibility.";

const isAboutSpoiledRequest = (message, provider) =>
    message.text().startsWith("Failed to load resource") &&
    [...provider.spoiled].some((url) => message.location().url.endsWith(url));

/** Each test has a server, a provider and a clock of its own. */
export const test = base.extend({
    build: ["provider", { option: true }],
    folder: ({ build }, provide) => provide(BUILDS[build].folder),

    // The context needs its address before the page, and so the clock, can exist.
    server: async ({ folder }, provide) => {
        const routes = {};
        const server = await serveFolder(folder, { routes });
        await provide({ ...server, routes });
        await server.close();
    },
    baseURL: ({ server }, provide) => provide(server.url),
    clock: async ({ page }, provide) => provide(await startClock(page)),
    provider: ({ clock, server }, provide) => {
        const provider = createProvider(clock);
        Object.assign(server.routes, provider.routes);
        return provide(provider);
    },
    app: ({ page, clock }, provide) => provide(driveApp(page, clock)),
    world: ({ app, clock, context, page, provider }, provide) =>
        provide({ app, clock, context, page, provider }),

    /** Fails any test in which the page logs, throws or asks another host for anything. */
    silence: [
        async ({ page, provider, baseURL }, provide) => {
            const heard = [];
            page.on("console", (message) => {
                if (isStagedFailure(message.text())) return;
                if (message.text().startsWith(COVERED_HINT)) return;
                if (!isAboutSpoiledRequest(message, provider))
                    heard.push(`${message.type()}: ${message.text()}`);
            });
            page.on("pageerror", (error) => heard.push(`thrown: ${error.stack}`));
            page.on("request", (request) => {
                if (new URL(request.url()).origin !== baseURL)
                    heard.push(`request: ${request.url()}`);
            });
            await provide();
            expect(heard, "console messages, errors and outside requests").toEqual([]);
        },
        { auto: true }
    ]
});

export { expect };

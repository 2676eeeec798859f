const { defineConfig } = require("@playwright/test");

const { launchOptions } = require("./e2e/support/chromium.mjs");

module.exports = defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.js",
    globalSetup: "./e2e/support/builds.js",
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    // Generous, because a busy machine is no fault of the app's.
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: launchOptions(),
        actionTimeout: 15_000,
        viewport: { width: 390, height: 844 },
        // A 24-hour clock and °C.
        locale: "en-GB",
        timezoneId: "Asia/Seoul",
        screenshot: "only-on-failure"
    }
});

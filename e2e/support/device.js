/** Granting nothing makes Chromium deny everything. */
export const denyLocation = (context) => context.grantPermissions([]);

/** With a `place` of null, the phone has no position to give. */
export const allowLocation = async (context, place) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation(place && { latitude: place.lat, longitude: place.lon });
};

/** A page cannot load while the browser is offline, so later launches are only told so. */
export const launchOffline = (page) =>
    page.addInitScript(() =>
        Object.defineProperty(navigator, "onLine", { get: () => false })
    );

const setVisibility = (page, state) =>
    page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
    }, state);

/** Sends the app to the background, does `meanwhile` and brings it back. */
export const whileAway = async (page, meanwhile) => {
    await setVisibility(page, "hidden");
    await meanwhile();
    await setVisibility(page, "visible");
};

/** A real finger's drag, by `{ right, down }` points, from the middle of `locator`. */
export const drag = async (locator, { right = 0, down = 0 }) => {
    const page = locator.page();
    const { x, y, width, height } = await locator.boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
        session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const finger = (part) => [
        { x: x + width / 2 + right * part, y: y + height / 2 + down * part }
    ];
    await touch("touchStart", finger(0));
    for (const part of [0.2, 0.4, 0.6, 0.8, 1]) await touch("touchMove", finger(part));
    await touch("touchEnd", []);
};

/** As the browser's own setting for the default font size does. */
export const setTextScale = async (page, scale) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
};

// Redraws the icons and the widgets' previews: node scripts/drawIcons.mjs
import { chromium } from "@playwright/test";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { launchOptions } from "../e2e/support/chromium.mjs";
import widgetPreviews from "./widgetPreviews.mjs";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const SUN_COLOUR = "#ffd166";

// Node cannot follow the app's imports, which name no extension, so the page loads them.
const loadDrawings = async (page) => {
    await page.route("**/*", (route) => {
        const { pathname } = new URL(route.request().url());
        if (pathname === "/") return route.fulfill({ contentType: "text/html" });
        return route.fulfill({ path: path.join(ROOT, `${pathname}.js`) });
    });
    await page.goto("http://localhost/");
    return page.evaluate(
        `import("/src/components/Garment/drawings").then((m) => m.default)`
    );
};

const toPath = ({ d, fill, stroke = "none", strokeWidth = 0 }) =>
    `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

const scaled = (factor, art) =>
    `<g transform="translate(32 32) scale(${factor}) translate(-32 -32)">${art}</g>`;

const sun = (colour) => {
    const rays = [-135, -90, -45, 0, 45].map(
        (angle) => `<path d="M14 0 h3.5" transform="rotate(${angle})"/>`
    );
    return `<g transform="translate(48 14)">
        <circle r="10" fill="${colour}"/>
        <g stroke="${colour}" stroke-width="2.6">${rays.join("")}</g>
    </g>`;
};

// Flat bands, because Chromium dithers a gradient and the noise swells the file.
const sky = () =>
    Array.from({ length: 64 }, (_, row) => {
        const colour = `color-mix(in srgb, #1c5fae, #3f8fd9 ${(row / 63) * 100}%)`;
        return `<rect y="${row}" width="64" height="2" fill="${colour}"/>`;
    }).join("");

/** The coat in front of the sun. A gap around the coat keeps the two apart. */
const emblem = (cloth, coat, sunColour) => {
    const besideSun = (art) => `<g transform="translate(-4 5)">${art}</g>`;
    const gap = toPath({ d: cloth.d, fill: "black", stroke: "black", strokeWidth: 6 });
    return `
        <mask id="gap">
            <rect y="-10" width="74" height="74" fill="white"/>${besideSun(gap)}
        </mask>
        <g mask="url(#gap)">${sun(sunColour)}</g>${besideSun(coat)}`;
};

/** Android reads only the alpha of these icons, so the seams are cut out. */
const stencil = ([cloth, seams]) => `
    <mask id="seams">
        ${toPath({ ...cloth, fill: "white", stroke: "white" })}
        ${toPath({ ...seams, stroke: "black" })}
    </mask>
    <rect width="64" height="64" fill="white" mask="url(#seams)"/>`;

const describeIcons = (coat) => {
    const coloured = emblem(coat[0], coat.map(toPath).join(""), SUN_COLOUR);
    const white = emblem(coat[0], stencil(coat), "white");
    // Launchers may crop all but a central circle, 66 parts in 108 across.
    const safeZone = 0.44;
    return [
        {
            file: "assets/icon",
            size: 1024,
            art: sky() + scaled(0.7, coloured),
            opaque: true
        },
        { file: "assets/adaptive-icon", size: 1024, art: scaled(safeZone, coloured) },
        { file: "assets/monochrome-icon", size: 1024, art: scaled(safeZone, white) },
        { file: "assets/splash", size: 640, art: scaled(0.84, coloured) },
        { file: "assets/notification-icon", size: 96, art: stencil(coat) },
        {
            file: "assets/favicon",
            size: 48,
            art: `<rect width="64" height="64" rx="14" fill="#1c5fae"/>${scaled(0.82, coloured)}`
        },
        { file: "public/icon-192", size: 192, art: sky() + scaled(0.7, coloured) },
        // An installed web app's icon may be cropped to a circle four fifths across.
        { file: "public/icon-512", size: 512, art: sky() + scaled(0.57, coloured) }
    ];
};

const saveIcon = async (page, { file, size, aspect = 1, art, opaque = false }) => {
    await page.setViewportSize({ width: size * aspect, height: size });
    await page.setContent(`
        <svg viewBox="0 0 ${64 * aspect} 64" style="position: fixed; inset: 0"
            stroke-linecap="round" stroke-linejoin="round">${art}</svg>`);
    await page.screenshot({
        path: path.join(ROOT, `${file}.png`),
        omitBackground: !opaque
    });
};

const browser = await chromium.launch(launchOptions());
try {
    const page = await browser.newPage();
    const { coat } = await loadDrawings(page);
    for (const icon of [...describeIcons(coat), ...widgetPreviews])
        await saveIcon(page, icon);
} finally {
    await browser.close();
}

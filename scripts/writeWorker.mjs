import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes the service worker that caches a web build's own files, and nothing else. */
export default async function writeWorker(folder) {
    const { warnings } = await generateSW({
        swDest: join(folder, "sw.js"),
        globDirectory: folder,
        globPatterns: ["**/*.{js,ttf}", "*.{html,ico,png}", "manifest.json"],
        // The default leaves out node_modules, which is in the path of Expo's fonts.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: 5_000_000,
        dontCacheBustURLsMatching: /[0-9a-f]{32}/,
        navigateFallback: "/index.html",
        navigateFallbackDenylist: [/^[^?]*\.\w+$/],
        // A deploy takes over as soon as it is fetched, even while other tabs are open.
        skipWaiting: true,
        clientsClaim: true,
        importScripts: ["keep-old-scripts.js"],
        runtimeCaching: [
            {
                urlPattern: /\/_expo\/static\//,
                handler: async ({ request }) =>
                    (await caches.match(request)) ?? fetch(request)
            }
        ],
        inlineWorkboxRuntime: true,
        mode: "production",
        sourcemap: false
    });
    // Workbox only warns of a file that it leaves out, and the app needs them all offline.
    if (warnings.length) throw new Error(warnings.join("\n"));
}

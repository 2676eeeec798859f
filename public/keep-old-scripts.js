// Part of the service worker. A page that was opened before a deploy still asks for its
// own build's languages, cities and network code, which the server no longer has and
// Workbox is about to delete. So each new worker first puts them aside.

// About four builds' worth.
const MOST_KEPT = 60;

async function keepOldScripts() {
    const kept = await caches.open("old-scripts");
    for (const name of await caches.keys()) {
        if (name === "old-scripts") continue;
        const cache = await caches.open(name);
        for (const request of await cache.keys()) {
            if (request.url.includes("/_expo/static/"))
                await kept.put(request, await cache.match(request));
        }
    }
    const oldest = (await kept.keys()).slice(0, -MOST_KEPT);
    await Promise.all(oldest.map((request) => kept.delete(request)));
}

self.addEventListener("install", (event) => event.waitUntil(keepOldScripts()));

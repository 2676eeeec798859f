// Only `npm run web:build` links this in, so the development server is never cached.

async function updateWorker() {
    if (document.hidden || !navigator.onLine) return;
    try {
        // Browsers offer a worker only over HTTPS, or on localhost.
        const registration = await navigator.serviceWorker?.register("/sw.js");
        await registration?.update();
    } catch (error) {
        console.warn("Failed while updating the offline copy:", error.message);
    }
}

// Copying every file would compete with the launch, so it waits for the first screen.
new PerformanceObserver((paints) => {
    if (paints.getEntriesByName("first-contentful-paint").length) updateWorker();
}).observe({ type: "paint", buffered: true });
// An installed app is resumed far more often than it is launched.
document.addEventListener("visibilitychange", updateWorker);

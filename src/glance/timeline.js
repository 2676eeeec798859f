import { STALE_AFTER, outlookAt } from "@/advice/outlook";
import { HOUR } from "@/utils/time";

import { messageEntry, outfitEntry } from "./timelineEntry";

const HOURS_AHEAD = 48;

/** The instants from `start` to `end` at which an entry can differ from the last. */
const turningPoints = (start, end, { snapshot, entitlement }) => {
    const fetchedAt = Date.parse(snapshot.fetchedAt);
    const instants = [
        ...Array.from({ length: HOURS_AHEAD }, (_, index) => start + index * HOUR),
        fetchedAt + STALE_AFTER + 1,
        Date.parse(entitlement.expiresAt)
    ];
    return [...new Set(instants)]
        .filter((at) => at >= start && at < end)
        .sort((first, second) => first - second);
};

/**
 * Finished entries for the widgets and the watch, in order. Each holds from its `at`
 * (milliseconds) until the next one's; the last asks to open the app.
 */
export default function buildTimeline(scene, now) {
    const { snapshot, words } = scene;
    const from = Date.parse(snapshot?.hourly[0]?.time);
    const until = Date.parse(snapshot?.hourly.at(-1)?.time) + HOUR;
    if (!(from <= now && now < until)) return [messageEntry(now - (now % HOUR), words)];

    // Counted from the forecast's hours, which in India begin at half past UTC's.
    const start = now - ((now - from) % HOUR);
    const end = Math.min(start + HOURS_AHEAD * HOUR, until);
    const instants = turningPoints(start, end, scene);
    const entries = instants
        // Of those that have passed, only the latest still holds.
        .filter((_, index) => !(instants[index + 1] <= now))
        .map((at) => {
            const outlook = outlookAt(snapshot, Math.max(at, now));
            return outlook ? outfitEntry(at, outlook, scene) : messageEntry(at, words);
        });
    return [...entries, messageEntry(end, words)];
}

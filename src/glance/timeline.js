import { READING_LIFE, STALE_AFTER, locatePresent, outlookAt } from "@/advice/outlook";
import { HOUR } from "@/utils/time";

import { messageEntry, outfitEntry } from "./timelineEntry";

const HOURS_AHEAD = 48;

/** The instants from `start` to `end` at which an entry can differ from the last. */
const turningPoints = (start, end, { snapshot, entitlement }) => {
    const fetchedAt = Date.parse(snapshot.fetchedAt);
    const instants = [
        ...Array.from({ length: HOURS_AHEAD }, (_, index) => start + index * HOUR),
        fetchedAt + READING_LIFE,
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
    const present = snapshot && locatePresent(snapshot, now);
    if (!present) return [messageEntry(now - (now % HOUR), words)];

    const lastHour = Date.parse(snapshot.hourly.at(-1).time);
    const end = Math.min(present.at + HOURS_AHEAD * HOUR, lastHour + HOUR);
    const instants = turningPoints(present.at, end, scene);
    const entries = instants
        // Of those that have passed, only the latest still holds.
        .filter((_, index) => !(instants[index + 1] <= now))
        .map((at) => {
            const outlook = outlookAt(snapshot, Math.max(at, now));
            return outlook ? outfitEntry(at, outlook, scene) : messageEntry(at, words);
        });
    return [...entries, messageEntry(end, words)];
}

import { FREE_NOTIFY_TIME, isPremiumAt } from "@/state/entitlement/premium";
import { addDays, dateOf, instantAt, toLocalTime } from "@/utils/time";

import noticeText from "./noticeText";

const MORNINGS = 5;

const morningOf = (date, { settings, entitlement, phoneZone }) => {
    const free = instantAt(date, FREE_NOTIFY_TIME, phoneZone);
    const chosen = instantAt(date, settings.notifyTime, phoneZone);
    // A lapse between the two times must not give that morning both notices, or neither.
    return isPremiumAt(entitlement, Math.max(free, chosen)) ? chosen : free;
};

const isAhead = (date, scene, now, sentIds) =>
    morningOf(date, scene) > now && !sentIds.includes(date);

/** Those of `notices` whose morning is still ahead, at the time that is now chosen. */
export const retimeNotices = (notices, scene, now, sentIds) =>
    notices
        .filter(({ id }) => isAhead(id, scene, now, sentIds))
        .map((notice) => ({
            ...notice,
            fireAt: new Date(morningOf(notice.id, scene)).toISOString()
        }))
        .sort((first, second) => Date.parse(first.id) - Date.parse(second.id));

/**
 * The ScheduledNotices for the mornings ahead: up to five that the snapshot covers, then
 * one that asks to open the app. A notice's id is its date on the phone; `sentIds` have
 * had theirs.
 */
export default function planNotices(scene, now, sentIds = []) {
    const { words, locationKey, phoneZone } = scene;
    const today = dateOf(toLocalTime(now, phoneZone));
    const first = isAhead(today, scene, now, sentIds) ? today : addDays(today, 1);

    const mornings = Array.from({ length: MORNINGS + 1 }, (_, index) => {
        const id = addDays(first, index);
        const at = morningOf(id, scene);
        return { id, at, text: index < MORNINGS && noticeText(scene, at) };
    });
    // A hole in the forecast costs its own morning, not the ones after it.
    const lastCovered = mornings.findLastIndex(({ text }) => text);

    return mornings.slice(0, lastCovered + 2).map(({ id, at, text }) => ({
        id,
        locationKey,
        fireAt: new Date(at).toISOString(),
        ...(text || { title: words.t("notice.title"), body: words.t("notice.openApp") })
    }));
}

import { outlookAt } from "@/advice/outlook";
import { FREE_NOTIFY_TIME, isPremiumAt } from "@/state/entitlement/premium";
import { addDays, dateOf, instantAt, toLocalTime } from "@/utils/time";

import noticeBody from "./noticeBody";

const MORNINGS = 5;

const morningOf = (date, { settings, entitlement, phoneZone }) => {
    const free = instantAt(date, FREE_NOTIFY_TIME, phoneZone);
    const chosen = instantAt(date, settings.notifyTime, phoneZone);
    // A lapse between the two times must not give that morning both notices, or neither.
    return isPremiumAt(entitlement, Math.max(free, chosen)) ? chosen : free;
};

/**
 * The ScheduledNotices for the mornings ahead: up to five that the snapshot covers, then
 * one that asks to open the app. A notice's id is its date on the phone.
 */
export default function planNotices(scene, now) {
    const { snapshot, settings, words, locationKey, phoneZone } = scene;
    const today = dateOf(toLocalTime(now, phoneZone));
    const first = morningOf(today, scene) > now ? today : addDays(today, 1);

    const notices = [];
    for (let index = 0; index <= MORNINGS; index++) {
        const id = addDays(first, index);
        const at = morningOf(id, scene);
        const outlook = index < MORNINGS && snapshot && outlookAt(snapshot, at);
        const isSample = outlook && snapshot.source === "sample";
        notices.push({
            id,
            locationKey,
            fireAt: new Date(at).toISOString(),
            title: [words.t("notice.title"), isSample && words.t("source.sample")]
                .filter(Boolean)
                .join(" · "),
            body: outlook
                ? noticeBody(words, outlook, settings)
                : words.t("notice.openApp")
        });
        if (!outlook) break;
    }
    return notices;
}

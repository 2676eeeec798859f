import Notifier from "@/services/Notifier";
import { HOUR } from "@/utils/time";

import planNotices from "./notices";

// Android can deliver this late, so a notice just past may still be on its way.
const GRACE = 2 * HOUR;

/** Brings the Notifier in line with `scene`, and gives the notices now ahead. */
export default async function syncNotices(scene, isOn, now) {
    const existing = await Notifier.scheduled();
    const isOwed = ({ fireAt }) => {
        const overdue = now - Date.parse(fireAt);
        return isOn && overdue >= 0 && overdue < GRACE;
    };
    const owedIds = existing.filter(isOwed).map(({ id }) => id);
    const planned = (isOn ? planNotices(scene, now) : []).filter(
        ({ id }) => !owedIds.includes(id)
    );
    const keptIds = [...owedIds, ...planned.map(({ id }) => id)];

    const channelName = scene.words.t("notice.channel");
    // All must end before a failure is told, or a straggler could outlive the next run.
    const outcomes = await Promise.allSettled([
        ...existing
            .filter(({ id }) => !keptIds.includes(id))
            .map(({ id }) => Notifier.cancel(id)),
        ...planned.map((notice) => Notifier.schedule({ ...notice, channelName }))
    ]);
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
    return planned;
}

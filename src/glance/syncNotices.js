import { locatePresent } from "@/advice/outlook";
import Notifier from "@/services/Notifier";
import { HOUR } from "@/utils/time";

import planNotices, { retimeNotices } from "./notices";
import { readMornings, recordMornings } from "./sentMornings";

// Android can deliver this late, so a notice just past may still be on its way.
const GRACE = 2 * HOUR;

const noticesAhead = (scene, now, existing, sentIds) => {
    const { locationKey, snapshot } = scene;
    // They name their place, so they serve until a new place has weather of its own.
    const lacksWeather = locationKey && !(snapshot && locatePresent(snapshot, now));
    const kept = lacksWeather ? retimeNotices(existing, scene, now, sentIds) : [];
    return kept.length ? kept : planNotices(scene, now, sentIds);
};

/** Brings the Notifier in line with `scene`, and gives the notices now ahead. */
export default async function syncNotices(scene, isOn, now) {
    const [existing, mornings] = await Promise.all([
        Notifier.scheduled(),
        readMornings()
    ]);
    const isDue = ({ fireAt }) => Date.parse(fireAt) <= now;
    const sent = mornings.filter(isDue);
    const owed = existing.filter(
        (notice) => isOn && isDue(notice) && now - Date.parse(notice.fireAt) < GRACE
    );
    const idsOf = (...lists) => lists.flat().map(({ id }) => id);
    const planned = isOn ? noticesAhead(scene, now, existing, idsOf(sent, owed)) : [];

    const channelName = scene.words.t("notice.channel");
    // All must end before a failure is told, or a straggler could outlive the next run.
    const outcomes = await Promise.allSettled([
        ...existing
            .filter(({ id }) => !idsOf(owed, planned).includes(id))
            .map(({ id }) => Notifier.cancel(id)),
        ...planned.map((notice) => Notifier.schedule({ ...notice, channelName }))
    ]);
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
    await recordMornings([...sent.slice(-1), ...planned], mornings);
    return planned;
}

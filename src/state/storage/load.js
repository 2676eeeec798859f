import readClock from "@/state/device/readClock";
import { CURRENT } from "@/state/places/slice";
import tryLanguage from "@/state/settings/tryLanguage";

import { readSnapshot } from "./snapshots";
import { USER_RECORDS, isWhole, readUserRecord } from "./userRecords";

const isLost = ({ status }) => status === "damaged" || status === "failed";

/** Reads what launch needs. `problem` is the key of what to tell the user, if anything. */
export default async function load() {
    const records = Object.fromEntries(
        await Promise.all(
            USER_RECORDS.map(async (name) => [name, await readUserRecord(name)])
        )
    );
    const [places, entitlement, settings] = USER_RECORDS.map(
        (name) => records[name].value
    );
    if (!isWhole(records.settings) && !records.settings.data && places.length) {
        // Whoever has places has been through onboarding.
        Object.assign(settings, { onboarded: true, activeLocationId: places[0].id });
    }

    const ids = [...places.map(({ id }) => id), CURRENT];
    const key = ids.includes(settings.activeLocationId)
        ? settings.activeLocationId
        : ids[0];
    const [snapshot, hasLanguage] = await Promise.all([
        readSnapshot(key),
        tryLanguage(settings.language)
    ]);

    const lost = USER_RECORDS.find((name) => isLost(records[name]));
    const snapshots = { [key]: snapshot };
    return {
        state: { settings, places, entitlement, snapshots, clock: readClock() },
        records,
        problem: lost ? `failure.record.${lost}` : !hasLanguage && "failure.language"
    };
}

import { isAnyOf } from "@reduxjs/toolkit";

import { recordRead } from "@/state/loaded";
import { selectFollowedKeys } from "@/state/selectors";
import tryLanguage from "@/state/settings/tryLanguage";
import mergeChanges, { isSame } from "@/state/storage/mergeChanges";
import { keepOnlySnapshots, writeSnapshot } from "@/state/storage/snapshots";
import {
    RECORD_PARSERS,
    USER_RECORDS,
    isWhole,
    readUserRecord
} from "@/state/storage/userRecords";
import { toastShown } from "@/state/toast";
import { snapshotRead } from "@/state/weather/slice";
import { logError } from "@/utils/log";
import { writeRecord } from "@/utils/records";

const isFromStorage = isAnyOf(recordRead, snapshotRead);

/**
 * Keeps the store and storage in step, one write at a time. `stored` holds each user
 * record as it was last read or written.
 */
export default function startSaver({ dispatch, getState }, listen, stored) {
    const unsavedRecords = new Set();
    const unsavedSnapshots = new Set();
    let saving = Promise.resolve();

    const makingRoom = (write) =>
        write().catch(async (error) => {
            logError("writing to storage", error);
            // Most likely it is full, and other places' weather can be had again.
            await keepOnlySnapshots(selectFollowedKeys(getState()));
            await write();
        });

    /** Brings in what another browser tab wrote, or what an earlier read failed to get. */
    const takeUp = async (name, record) => {
        const before = stored[name];
        if (record.data && !isSame(record.data, before.data)) {
            if (name === "settings") await tryLanguage(record.value.language);
            const merged = mergeChanges(before.value, getState()[name], record.value);
            stored[name] = record;
            dispatch(recordRead({ name, value: RECORD_PARSERS[name](merged) }));
        } else stored[name] = { ...before, status: record.status };
    };

    const saveRecord = async (name) => {
        const record = await readUserRecord(name);
        if (record.status !== "failed") await takeUp(name, record);
        if (!unsavedRecords.has(name)) return;
        if (record.status === "failed") throw new Error(`The ${name} cannot be read`);

        const value = getState()[name];
        await makingRoom(() => writeRecord(name, value));
        stored[name] = { status: "ok", data: value, value };
        if (getState()[name] === value) unsavedRecords.delete(name);
    };

    const saveSnapshot = async (key) => {
        const snapshot = getState().weather.snapshots[key];
        await makingRoom(() => writeSnapshot(key, snapshot));
        if (getState().weather.snapshots[key] === snapshot) unsavedSnapshots.delete(key);
    };

    const tell = (error) => {
        logError("saving", error);
        dispatch(toastShown({ key: "failure.saving", isImportant: true }));
    };

    const saveAll = async () => {
        for (const name of USER_RECORDS) await saveRecord(name).catch(tell);
        for (const key of [...unsavedSnapshots]) await saveSnapshot(key).catch(tell);
    };

    /** Reads the user's records again, and ends when every change is written or has failed. */
    const save = () => (saving = saving.then(saveAll));

    listen({
        predicate: (action) => !isFromStorage(action),
        effect: (action, { getOriginalState }) => {
            const [before, after] = [getOriginalState(), getState()];
            const mayWrite = (name) => isWhole(stored[name]) || !action.meta?.isAutomatic;
            const names = USER_RECORDS.filter(
                (name) => before[name] !== after[name] && mayWrite(name)
            );
            const keys = Object.keys(after.weather.snapshots).filter(
                (key) => before.weather.snapshots[key] !== after.weather.snapshots[key]
            );
            names.forEach((name) => unsavedRecords.add(name));
            keys.forEach((key) => unsavedSnapshots.add(key));
            if (names.length || keys.length) save();
        }
    });

    return {
        save,
        /** False while storage has given no answer about one of the user's records. */
        isIntact: () => USER_RECORDS.every((name) => stored[name].status !== "failed"),
        hasAllPlaces: () => isWhole(stored.places)
    };
}

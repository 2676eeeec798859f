import { selectActiveKey } from "@/state/selectors";
import { USER_RECORDS } from "@/state/storage/load";
import { keepOnlySnapshots, snapshotRecord } from "@/state/storage/snapshots";
import { toastShown } from "@/state/toast";
import { snapshotRead } from "@/state/weather/slice";
import { removeRecord, writeRecord } from "@/utils/records";

const changedKeys = (before, after) =>
    before === after
        ? []
        : Object.keys(after).filter((key) => before[key] !== after[key]);

/** Writes each record as it changes, one write at a time. It is idle until `start`. */
export default function createSaver() {
    const unsaved = new Map();
    let unread = null;
    let writing = Promise.resolve();
    let store;

    const write = async (name, data) => {
        const attempt = () =>
            data === null ? removeRecord(name) : writeRecord(name, data);
        try {
            await attempt();
        } catch {
            // Most likely the storage is full, and other places' weather can be had again.
            await keepOnlySnapshots([selectActiveKey(store.getState())]);
            await attempt();
        }
    };

    const writeAll = async () => {
        let hasFailed = false;
        for (const [name, data] of [...unsaved]) {
            try {
                await write(name, data);
                if (unsaved.get(name) === data) unsaved.delete(name);
            } catch {
                hasFailed = true;
            }
        }
        if (hasFailed) store.dispatch(toastShown({ key: "failure.saving" }));
    };

    /** Resolves once every change so far is written, or has failed again. */
    const flush = () => (writing = writing.then(writeAll));

    const changesOf = (action, before, after) => {
        const records = USER_RECORDS.filter(
            (name) =>
                before[name] !== after[name] &&
                !(unread.has(name) && action.meta?.isAutomatic)
        );
        const { snapshots } = after.weather;
        const keys = snapshotRead.match(action)
            ? []
            : changedKeys(before.weather.snapshots, snapshots);
        return [
            ...records.map((name) => [name, after[name]]),
            ...keys.map((key) => [snapshotRecord(key), snapshots[key]])
        ];
    };

    return {
        flush,
        /** `unreadRecords` are not written over until the user changes them. */
        start: (startedStore, unreadRecords) => {
            store = startedStore;
            unread = new Set(unreadRecords);
        },
        middleware:
            ({ getState }) =>
            (next) =>
            (action) => {
                const before = getState();
                const result = next(action);
                const changes = unread ? changesOf(action, before, getState()) : [];
                for (const [name, data] of changes) {
                    unread.delete(name);
                    unsaved.set(name, data);
                }
                if (changes.length) flush();
                return result;
            }
    };
}

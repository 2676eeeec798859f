import { is } from "valibot";

import { readRecord, recordNames, removeRecord, writeRecord } from "@/utils/records";

import { snapshotSchema } from "./schemas";

const PREFIX = "snapshot/";

const snapshotRecord = (key) => PREFIX + key;

export const readSnapshot = async (key) => {
    const { status, data } = await readRecord(snapshotRecord(key));
    // The store would otherwise freeze it hour by hour, which is slow.
    return status === "ok" && is(snapshotSchema, data) ? Object.freeze(data) : null;
};

/** A null snapshot deletes the stored one. */
export const writeSnapshot = (key, snapshot) =>
    snapshot
        ? writeRecord(snapshotRecord(key), snapshot)
        : removeRecord(snapshotRecord(key));

export const keepOnlySnapshots = async (keys) => {
    const kept = keys.map(snapshotRecord);
    const names = (await recordNames()).filter(
        (name) => name.startsWith(PREFIX) && !kept.includes(name)
    );
    await Promise.all(names.map(removeRecord));
};

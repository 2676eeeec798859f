import { is } from "valibot";

import { readRecord, recordNames, removeRecord } from "@/utils/records";

import { snapshotSchema } from "./schemas";

const PREFIX = "snapshot/";

export const snapshotRecord = (key) => PREFIX + key;

export const readSnapshot = async (key) => {
    const { status, data } = await readRecord(snapshotRecord(key));
    // Frozen here, it is spared the store's walk through every hour.
    return status === "ok" && is(snapshotSchema, data) ? Object.freeze(data) : null;
};

export const keepOnlySnapshots = async (keys) => {
    const kept = keys.map(snapshotRecord);
    const names = (await recordNames()).filter(
        (name) => name.startsWith(PREFIX) && !kept.includes(name)
    );
    await Promise.all(names.map(removeRecord));
};

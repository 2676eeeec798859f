import AsyncStorage from "@react-native-async-storage/async-storage";

import { logError } from "@/utils/log";

const VERSION = 1;
const PREFIX = "outfit/";

const unwrap = (name, text) => {
    if (text === null) return { status: "missing" };
    try {
        const { version, data } = JSON.parse(text) ?? {};
        if (!(version >= VERSION && data && typeof data === "object"))
            return { status: "damaged" };
        return { status: version > VERSION ? "newer" : "ok", data };
    } catch (error) {
        logError(`parsing the record "${name}"`, error);
        return { status: "damaged" };
    }
};

/** `status` is "ok", "missing", "damaged", "newer", or "failed" if storage gave no answer. */
export const readRecord = (name) =>
    AsyncStorage.getItem(PREFIX + name).then(
        (text) => unwrap(name, text),
        (error) => {
            logError(`reading the record "${name}"`, error);
            return { status: "failed" };
        }
    );

/** The items of a record that is a list; none if it is missing, damaged or unreadable. */
export const readList = async (name) => {
    const { data } = await readRecord(name);
    return Array.isArray(data) ? data.filter(Boolean) : [];
};

export const writeRecord = (name, data) =>
    AsyncStorage.setItem(PREFIX + name, JSON.stringify({ version: VERSION, data }));

export const removeRecord = (name) => AsyncStorage.removeItem(PREFIX + name);

export const recordNames = async () =>
    (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length));

import AsyncStorage from "@react-native-async-storage/async-storage";

const VERSION = 1;
const PREFIX = "outfit/";

const unwrap = (text) => {
    if (text === null) return { status: "missing" };
    try {
        const { version, data } = JSON.parse(text);
        if (!(version >= VERSION && data && typeof data === "object"))
            return { status: "damaged" };
        return { status: version > VERSION ? "newer" : "ok", data };
    } catch {
        return { status: "damaged" };
    }
};

/** `status` is "ok", "missing", "damaged", "newer", or "failed" if storage gave no answer. */
export const readRecord = (name) =>
    AsyncStorage.getItem(PREFIX + name).then(unwrap, () => ({ status: "failed" }));

export const writeRecord = (name, data) =>
    AsyncStorage.setItem(PREFIX + name, JSON.stringify({ version: VERSION, data }));

export const removeRecord = (name) => AsyncStorage.removeItem(PREFIX + name);

export const recordNames = async () =>
    (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length));

import { phone, unlessHeld } from "./phone";

const PREFIX = "outfit/";
const nameOf = (key) => key.slice(PREFIX.length);
const sizeOf = (storage) => [...storage.values()].join("").length;

export const storedText = (name) => phone.storage.get(PREFIX + name);
export const storeText = (name, text) => phone.storage.set(PREFIX + name, text);
export const eraseRecord = (name) => phone.storage.delete(PREFIX + name);

export const stored = (name) => JSON.parse(storedText(name) ?? "{}").data;
export const storeRecord = (name, data, version = 1) =>
    storeText(name, JSON.stringify({ version, data }));

export const fillStorage = () => {
    phone.capacity = sizeOf(phone.storage);
};

export const asyncStorage = {
    async getItem(key) {
        await unlessHeld(`read ${nameOf(key)}`);
        if (phone.unreadableRecords.includes(nameOf(key))) throw new Error("I/O error");
        return phone.storage.get(key) ?? null;
    },
    async setItem(key, text) {
        await unlessHeld(`write ${nameOf(key)}`);
        const size = sizeOf(new Map(phone.storage).set(key, text));
        if (size > phone.capacity) throw new Error("database or disk is full");
        phone.storage.set(key, text);
        phone.writes.push(nameOf(key));
    },
    async removeItem(key) {
        await unlessHeld(`write ${nameOf(key)}`);
        if (phone.storage.delete(key)) phone.writes.push(nameOf(key));
    },
    getAllKeys: async () => [...phone.storage.keys()]
};

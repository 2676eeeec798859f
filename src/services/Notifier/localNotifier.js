import { readList, writeRecord } from "@/utils/records";

const RECORD = "notices";

/** Keeps its notices in memory and on disk, and fires them by timer while it runs. */
export default function createLocalNotifier() {
    const pending = new Map();
    const listeners = new Set();
    const notices = () => [...pending.values()].map(({ notice }) => notice);

    const drop = (id) => {
        clearTimeout(pending.get(id)?.timer);
        pending.delete(id);
    };
    const save = () => writeRecord(RECORD, notices());
    const fire = (notice) => {
        drop(notice.id);
        listeners.forEach((listener) => listener(notice));
    };
    const arm = (notice) => {
        drop(notice.id);
        const wait = Date.parse(notice.fireAt) - Date.now();
        if (wait > 0)
            pending.set(notice.id, { notice, timer: setTimeout(fire, wait, notice) });
    };

    let restoring;
    const restored = () =>
        (restoring ??= readList(RECORD).then((stored) => stored.forEach(arm)));

    return {
        // It shows its notices inside the app, which needs nobody's consent.
        permission: async () => "granted",
        scheduled: () => restored().then(notices),
        schedule: (notice) =>
            restored()
                .then(() => arm(notice))
                .then(save),
        cancel: (id) =>
            restored()
                .then(() => drop(id))
                .then(save),
        listen: ({ onShow }) => {
            listeners.add(onShow);
            return () => listeners.delete(onShow);
        }
    };
}

import { Platform } from "react-native";

import { askPermission, readPermission } from "./permissions";
import { listen, phone, unlessHeld } from "./phone";

const isAndroid = Platform.OS === "android";

// Android 13 has no "undetermined": notifications are off until they are allowed.
const asReported = (reply) =>
    isAndroid && reply.status === "undetermined" ? { ...reply, status: "denied" } : reply;

export const expoNotifications = {
    AndroidImportance: { HIGH: "high" },
    getPermissionsAsync: () => readPermission("notifications").then(asReported),
    requestPermissionsAsync: () =>
        isAndroid && !phone.channels.size
            ? expoNotifications.getPermissionsAsync()
            : askPermission("notifications").then(asReported),
    setNotificationChannelAsync: async (id, channel) => phone.channels.set(id, channel),
    async scheduleNotificationAsync(request) {
        await unlessHeld("schedule");
        if (!phone.canSchedule || request.trigger.date <= Date.now())
            throw new Error("Failed to schedule the notification");
        phone.scheduled.set(request.identifier ?? Symbol("generated"), request);
    },
    cancelScheduledNotificationAsync: async (id) => phone.scheduled.delete(id),
    // The platforms do not hand a dated trigger back as it was given.
    getAllScheduledNotificationsAsync: async () =>
        [...phone.scheduled.values()].map((request) => ({ ...request, trigger: {} })),
    setNotificationHandler: (handler) => {
        phone.notificationHandler = handler;
    },
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => {
        phone.lastTap = null;
    },
    addNotificationResponseReceivedListener: (listener) => listen("tap", listener)
};

/** What the phone will show, soonest first, as `{ at, body }`. */
export const pendingNotices = () =>
    [...phone.scheduled.values()]
        .map(({ trigger, content }) => ({ at: trigger.date, body: content.body }))
        .sort((first, second) => first.at - second.at);

/** The system shows the notices that are due, and forgets them. */
export const deliverNotices = () => {
    for (const [id, { trigger }] of phone.scheduled)
        if (trigger.date <= Date.now()) phone.scheduled.delete(id);
};

/** Taps a notice that carries `data`. */
export const tapNotification = (data = {}) => {
    phone.lastTap = { notification: { request: { content: { data } } } };
    phone.events.emit("tap", phone.lastTap);
};

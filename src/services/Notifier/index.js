import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "morning";

const nameChannel = (name) =>
    Platform.OS === "android" &&
    Notifications.setNotificationChannelAsync(CHANNEL, {
        name,
        // Android shows a banner only from this level up.
        importance: Notifications.AndroidImportance.HIGH
    });

export default {
    /** "granted", "denied" or "undetermined". With `ask`, the system's dialog is shown. */
    async permission({ ask = false, wasAsked = ask, channelName } = {}) {
        // Android 13 shows its dialog only to an app that has a channel.
        if (ask) await nameChannel(channelName);
        const { status, canAskAgain } = ask
            ? await Notifications.requestPermissionsAsync()
            : await Notifications.getPermissionsAsync();
        if (status === "granted") return status;
        // Android says the same before it has ever asked as after a first refusal.
        const isRefused = status === "denied" && (wasAsked || !canAskAgain);
        return isRefused ? "denied" : "undetermined";
    },

    async scheduled() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map(({ identifier, content }) => ({
            id: identifier,
            title: content.title,
            body: content.body,
            ...content.data
        }));
    },

    /** Replaces the notice that has the same id. */
    async schedule({ id, fireAt, title, body, date, locationKey, channelName }) {
        await nameChannel(channelName);
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            // iOS hands a dated trigger back as an interval, so `fireAt` is kept as data.
            content: { title, body, sound: true, data: { fireAt, date, locationKey } },
            trigger: { type: "date", date: new Date(fireAt), channelId: CHANNEL }
        });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** `onTap({ date })` gets the day of a tapped notice, even one that launched the app. */
    listen({ onTap }) {
        // Without a handler, one that fires while the app is open is not shown.
        Notifications.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: true,
                shouldShowList: true,
                // Without the sound, Android drops the banner too.
                shouldPlaySound: true,
                shouldSetBadge: false
            })
        });
        const tapped = ({ notification }) => {
            Notifications.clearLastNotificationResponse();
            onTap({ date: notification.request.content.data?.date });
        };
        const launching = Notifications.getLastNotificationResponse();
        if (launching) tapped(launching);
        const subscription =
            Notifications.addNotificationResponseReceivedListener(tapped);
        return () => subscription.remove();
    }
};

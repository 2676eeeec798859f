import { Platform } from "react-native";

import showTimeline from "@/glance/surfaces/showTimeline";
import syncNotices from "@/glance/syncNotices";
import buildTimeline from "@/glance/timeline";
import { noticesScheduled } from "@/state/notices";
import { selectIsCacheRead, selectNotificationsOn, selectScene } from "@/state/selectors";
import { toastShown } from "@/state/toast";

// Long enough for the screen to paint first, and for a drag of the slider to settle.
const PAUSE = 150;

/** The one listener that keeps the notices, widgets and watch in step, a run at a time. */
export default function createPublisher(store, isIntact) {
    let running = Promise.resolve();
    let timer;
    let seen = [];

    // Half-read state would cancel notices that are right, so it waits for the user's word.
    const loadedSettings = store.getState().settings;
    const isTrusted = ({ settings }) =>
        isIntact || (settings.onboarded && settings !== loadedSettings);
    const isReady = (state) =>
        isTrusted(state) &&
        state.device.notificationPermission !== null &&
        selectIsCacheRead(state);

    const publishNotices = async (state) => {
        try {
            const isOn = selectNotificationsOn(state);
            store.dispatch(
                noticesScheduled(await syncNotices(selectScene(state), isOn, Date.now()))
            );
        } catch {
            store.dispatch(noticesScheduled([]));
            store.dispatch(toastShown({ key: "failure.notices" }));
        }
    };

    const publishTimeline = async (state) => {
        if (Platform.OS !== "web")
            await showTimeline(buildTimeline(selectScene(state), Date.now()));
    };

    const run = async () => {
        const state = store.getState();
        if (!isReady(state)) return;
        // A widget that fails is sent the timeline again at the next run.
        await Promise.allSettled([publishNotices(state), publishTimeline(state)]);
    };

    const publish = () => {
        clearTimeout(timer);
        return (running = running.then(run));
    };
    const publishSoon = () => {
        clearTimeout(timer);
        timer = setTimeout(publish, PAUSE);
    };

    store.subscribe(() => {
        const state = store.getState();
        if (!isReady(state)) return;
        const inputs = [selectScene(state), selectNotificationsOn(state)];
        if (inputs.every((input, index) => input === seen[index])) return;
        seen = inputs;
        publishSoon();
    });

    return { publish, publishSoon };
}

import { Platform } from "react-native";

import showTimeline from "@/glance/surfaces/showTimeline";
import syncNotices from "@/glance/syncNotices";
import buildTimeline from "@/glance/timeline";
import { noticesScheduled } from "@/state/notices";
import { selectScene } from "@/state/scene";
import {
    selectIsCacheRead,
    selectNoticeKey,
    selectNotificationsOn
} from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { toastShown } from "@/state/toast";
import { logError } from "@/utils/log";

// Long enough for the screen to paint first, and for a drag of the slider to settle.
const PAUSE = 150;

/** The one listener that keeps the notices, widgets and watch in step, a run at a time. */
export default function startPublisher(store, listen, isIntact) {
    let running = Promise.resolve();
    let timer;
    let seen = [];

    // While a record is unread, its defaults would replace notices that are right. So
    // nothing is published, unless the user turns notifications off.
    let isTurnedOff = false;
    listen({
        actionCreator: settingsChanged,
        effect: ({ payload }) => {
            if ("notifyEnabled" in payload) isTurnedOff = !payload.notifyEnabled;
        }
    });
    const isReady = (state) =>
        (isIntact() || isTurnedOff) &&
        state.device.notificationPermission !== null &&
        selectIsCacheRead(state, selectNoticeKey(state));

    const publishNotices = async (state) => {
        try {
            const isOn = selectNotificationsOn(state);
            store.dispatch(
                noticesScheduled(await syncNotices(selectScene(state), isOn, Date.now()))
            );
        } catch (error) {
            logError("scheduling the notices", error);
            store.dispatch(noticesScheduled([]));
            store.dispatch(toastShown({ key: "failure.notices" }));
        }
    };

    const publishTimeline = async (state) => {
        try {
            if (Platform.OS !== "web")
                await showTimeline(buildTimeline(selectScene(state), Date.now()));
        } catch (error) {
            logError("making the timeline", error);
        }
    };

    const run = async () => {
        const state = store.getState();
        if (isReady(state))
            await Promise.all([publishNotices(state), publishTimeline(state)]);
    };

    const publish = () => {
        clearTimeout(timer);
        return (running = running.then(run));
    };
    const publishSoon = () => {
        clearTimeout(timer);
        timer = setTimeout(publish, PAUSE);
    };

    listen({
        predicate: (_, state) => isReady(state),
        effect: (_, { getState }) => {
            const inputs = [selectScene(getState()), selectNotificationsOn(getState())];
            if (inputs.some((input, index) => input !== seen[index])) publishSoon();
            seen = inputs;
        }
    });

    return { publish, publishSoon };
}

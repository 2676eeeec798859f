import { AppState } from "react-native";

import { deviceChanged } from "@/state/device/slice";
import { checkClock, checkDevice, locate } from "@/state/device/thunks";
import { checkExpiry } from "@/state/entitlement/thunks";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey } from "@/state/selectors";
import { keepOnlySnapshots } from "@/state/storage/snapshots";
import { refreshDueAt } from "@/state/weather/refreshTimes";
import { attendToPlace, refreshIfDue } from "@/state/weather/thunks";
import { onResume, onTick } from "@/utils/appEvents";
import { onConnectionChange } from "@/utils/connection";

// "current" is only a default until onboarding is done: no position is read unasked.
const selectFollowed = (state) => {
    const key = selectActiveKey(state);
    return key === CURRENT && !state.settings.onboarded ? null : key;
};

/** Keeps the store in step with the phone and the weather while the app is open. */
export default function keepCurrent({ store, unread, save, publishSoon }) {
    const { dispatch, getState } = store;
    let timer;
    let followed;
    let checks = 0;

    // No request is made until the phone has said whether it is online, and where.
    const armRefresh = () => {
        clearTimeout(timer);
        const wait = checks
            ? Infinity
            : refreshDueAt(getState(), Date.now()) - Date.now();
        if (wait < Infinity)
            timer = setTimeout(() => dispatch(refreshIfDue()), Math.max(0, wait));
    };

    const attend = ({ isWaking = false } = {}) => {
        followed = selectFollowed(getState());
        // Choosing the current location has asked for a position already.
        const needsPosition = isWaking || getState().device.positionStatus === "idle";
        // iOS can start the whole app, screens and all, just for a background refresh.
        const isSeen = AppState.currentState !== "background";
        if (followed !== CURRENT) dispatch(deviceChanged({ positionStatus: "idle" }));
        else if (needsPosition && isSeen) dispatch(locate());
        dispatch(attendToPlace());
    };

    const wake = async () => {
        checks += 1;
        armRefresh();
        await Promise.all([dispatch(checkDevice()), dispatch(checkExpiry())]);
        attend({ isWaking: true });
        checks -= 1;
        armRefresh();
        publishSoon();
        save();
    };

    const followStore = () => {
        armRefresh();
        // After this dispatch has ended, so that each action is saved as itself.
        Promise.resolve().then(() => {
            if (!checks && selectFollowed(getState()) !== followed) attend();
        });
    };

    const stops = [
        store.subscribe(followStore),
        onResume(wake),
        onTick(() => {
            dispatch(checkClock());
            dispatch(checkExpiry());
        }),
        onConnectionChange((isOnline) => {
            if (isOnline === getState().device.isOnline) return;
            dispatch(deviceChanged({ isOnline }));
            if (isOnline) dispatch(attendToPlace());
        })
    ];

    wake();
    if (!unread.includes("places")) {
        // Weather left behind by a place whose deletion was cut short. Next launch tries again.
        keepOnlySnapshots([CURRENT, ...getState().places.map(({ id }) => id)]).catch(
            () => {}
        );
    }

    return () => {
        stops.forEach((stop) => stop());
        checks += 1;
        armRefresh();
    };
}

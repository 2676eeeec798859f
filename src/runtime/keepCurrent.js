import { AppState } from "react-native";

import { deviceChanged } from "@/state/device/slice";
import {
    checkClock,
    checkDevice,
    checkLocationPermission,
    locate
} from "@/state/device/thunks";
import { checkExpiry, tellOfLapse } from "@/state/entitlement/thunks";
import { CURRENT } from "@/state/places/slice";
import { selectFollowedKeys } from "@/state/selectors";
import { keepOnlySnapshots } from "@/state/storage/snapshots";
import { refreshDueAt } from "@/state/weather/refreshTimes";
import { attendToPlaces, refreshIfDue } from "@/state/weather/thunks";
import { onResume, onTick } from "@/utils/appEvents";
import { onConnectionChange } from "@/utils/connection";
import { logError } from "@/utils/log";
import { onOtherTabWrite } from "@/utils/otherTabs";

// "current" is only a default until onboarding is done: no position is read unasked.
const selectChosenKeys = (state) =>
    selectFollowedKeys(state).filter(
        (key) => key !== CURRENT || state.settings.onboarded
    );

// iOS can start the whole app, screens and all, just for a background refresh.
const isSeen = () => AppState.currentState !== "background";

/** Keeps the store in step with the phone and the weather while the app is open. */
export default function keepCurrent({ store, listen, hasAllPlaces, save, publishSoon }) {
    const { dispatch, getState } = store;
    let timer;
    // No request is made until the phone has said whether it is online, and where.
    let holds = 0;

    const armRefresh = () => {
        clearTimeout(timer);
        if (holds) return;
        const [state, now] = [getState(), Date.now()];
        const times = selectFollowedKeys(state).map((key) =>
            refreshDueAt(state, key, now)
        );
        const wait = Math.max(0, Math.min(...times) - now);
        if (wait < Infinity) timer = setTimeout(() => dispatch(refreshIfDue()), wait);
    };

    const attend = ({ isWaking = false } = {}) => {
        // Choosing the current location has asked for a position already.
        const needsPosition = isWaking || getState().device.positionStatus === "idle";
        if (!selectChosenKeys(getState()).includes(CURRENT))
            dispatch(deviceChanged({ positionStatus: "idle" }));
        else if (needsPosition && isSeen()) dispatch(locate());
        dispatch(attendToPlaces());
    };

    const checkPremium = async () => {
        await dispatch(checkExpiry());
        if (isSeen()) dispatch(tellOfLapse());
    };

    const wake = async () => {
        holds += 1;
        armRefresh();
        await Promise.all([dispatch(checkDevice()), checkPremium()]);
        attend({ isWaking: true });
        holds -= 1;
        armRefresh();
        publishSoon();
        save();
    };

    const stops = [
        store.subscribe(armRefresh),
        listen({
            predicate: (_, state, before) =>
                !holds &&
                selectChosenKeys(state).join() !== selectChosenKeys(before).join(),
            effect: () => attend()
        }),
        onResume(wake),
        onOtherTabWrite(save),
        onTick(() => {
            dispatch(checkClock());
            checkPremium();
            // A browser's permission can be given without leaving the page.
            if (getState().device.locationPermission === "denied")
                dispatch(checkLocationPermission());
        }),
        onConnectionChange((isOnline) => {
            if (isOnline === getState().device.isOnline) return;
            dispatch(deviceChanged({ isOnline }));
            if (isOnline) dispatch(attendToPlaces());
        })
    ];

    wake();
    if (hasAllPlaces()) {
        // A deletion that was cut short can leave its place's weather behind.
        keepOnlySnapshots([CURRENT, ...getState().places.map(({ id }) => id)]).catch(
            (error) => logError("deleting old weather", error)
        );
    }

    return () => {
        stops.forEach((stop) => stop());
        holds += 1;
        armRefresh();
    };
}

import Notifier from "@/services/Notifier";
import { automatic } from "@/state/automatic";
import { CURRENT } from "@/state/places/slice";
import { settingsChanged } from "@/state/settings/slice";
import { weatherDropped } from "@/state/weather/slice";
import { readIsOnline } from "@/utils/connection";
import { locationPermission, readPosition } from "@/utils/position";

import readClock from "./readClock";
import { deviceChanged } from "./slice";

const readLocationPermission = (options) => async (dispatch, getState) => {
    const status = await locationPermission(options);
    dispatch(deviceChanged({ locationPermission: status }));
    if (status === "denied") {
        dispatch(deviceChanged({ position: null }));
        dispatch(weatherDropped(CURRENT));
        const { places, settings } = getState();
        if (settings.activeLocationId === CURRENT && places.length) {
            dispatch(automatic(settingsChanged({ activeLocationId: places[0].id })));
        }
    }
    return status;
};

export const checkLocationPermission = () => readLocationPermission();
export const askForLocation = () => readLocationPermission({ ask: true });

/** Reads a position, if that is allowed, and gives it or null. */
export const locate = () => async (dispatch, getState) => {
    const isAllowed = () => getState().device.locationPermission === "granted";
    if (!isAllowed()) return null;
    dispatch(deviceChanged({ positionStatus: "locating" }));
    const reading = await readPosition();
    const position = isAllowed() ? reading : null;
    dispatch(
        deviceChanged(
            position
                ? { position, positionStatus: "found" }
                : { positionStatus: "failed" }
        )
    );
    return position;
};

export const checkClock = () => deviceChanged(readClock());

export const checkConnection = () => async (dispatch) =>
    dispatch(deviceChanged({ isOnline: await readIsOnline() }));

const checkNotificationPermission = () => async (dispatch, getState) => {
    const wasAsked = getState().settings.notifyEnabled;
    const notificationPermission = await Notifier.permission({ wasAsked });
    dispatch(deviceChanged({ notificationPermission }));
};

/** Reads all that can change while the app is away. It never shows a dialog. */
export const checkDevice = () => (dispatch) =>
    Promise.allSettled(
        [
            checkClock,
            checkConnection,
            checkLocationPermission,
            checkNotificationPermission
        ].map((check) => dispatch(check()))
    );

import Notifier from "@/services/Notifier";
import { CURRENT } from "@/state/places/slice";
import { weatherDropped } from "@/state/weather/slice";
import { readIsOnline } from "@/utils/connection";
import { logError } from "@/utils/log";
import {
    askLocationPermission,
    readLocationPermission,
    readPosition
} from "@/utils/position";

import readClock from "./readClock";
import { deviceChanged } from "./slice";

const setLocationPermission = (status) => (dispatch) => {
    dispatch(deviceChanged({ locationPermission: status }));
    if (status !== "granted") dispatch(deviceChanged({ positionStatus: "idle" }));
    if (status === "denied") {
        dispatch(deviceChanged({ position: null }));
        dispatch(weatherDropped(CURRENT));
    }
    return status;
};

export const checkLocationPermission = () => async (dispatch, getState) => {
    const { status, mayHaveExpired } = await readLocationPermission();
    // It has not, if the user refused it a moment ago.
    const hasExpired =
        mayHaveExpired && getState().device.locationPermission !== "denied";
    return dispatch(setLocationPermission(hasExpired ? "undetermined" : status));
};

export const askForLocation = () => async (dispatch) =>
    dispatch(setLocationPermission((await askLocationPermission()).status));

/** Reads a position, if that is allowed, and gives it or null. */
export const locate = () => async (dispatch, getState) => {
    const isAllowed = () => getState().device.locationPermission === "granted";
    if (!isAllowed()) return null;
    dispatch(deviceChanged({ positionStatus: "locating" }));
    const position = await readPosition();
    if (!isAllowed()) return null;
    if (position) dispatch(deviceChanged({ position, positionStatus: "found" }));
    // A reading that began later may have found one already.
    else if (getState().device.positionStatus === "locating")
        dispatch(deviceChanged({ positionStatus: "failed" }));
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
export const checkDevice = () => (dispatch) => {
    dispatch(checkClock());
    return Promise.all(
        [checkConnection, checkLocationPermission, checkNotificationPermission].map(
            (check) =>
                dispatch(check()).catch((error) => logError("checking the phone", error))
        )
    );
};

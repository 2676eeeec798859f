import { checkConnection, checkLocationPermission, locate } from "@/state/device/thunks";
import { CURRENT } from "@/state/places/slice";
import {
    selectActiveKey,
    selectFollowedKeys,
    selectIsCacheRead,
    selectRequest
} from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { readSnapshot } from "@/state/storage/snapshots";
import { toastShown } from "@/state/toast";
import { SECOND } from "@/utils/time";

import fetchWeather from "./fetchWeather";
import { allowedAt, refreshDueAt, selectTarget } from "./refreshTimes";
import { refreshForced, refreshWanted, snapshotRead } from "./slice";

/** Gives a place's snapshot, from storage the first time. */
export const readCache = (key) => async (dispatch, getState) => {
    const cache = () => getState().weather.snapshots[key];
    if (cache() === undefined)
        dispatch(snapshotRead({ key, snapshot: await readSnapshot(key) }));
    return cache();
};

const selectUnreadKey = (state) =>
    selectFollowedKeys(state).find((key) => !selectIsCacheRead(state, key));

/** One at a time, since a current location with no cache can give way to a saved place. */
export const readFollowedCaches = () => async (dispatch, getState) => {
    while (selectUnreadKey(getState()))
        await dispatch(readCache(selectUnreadKey(getState())));
};

/** Reads the followed places' caches, and has each refreshed as soon as it is expired. */
export const attendToPlaces = () => async (dispatch, getState) => {
    await dispatch(readFollowedCaches());
    selectFollowedKeys(getState()).forEach((key) => dispatch(refreshWanted(key)));
};

export const refreshIfDue =
    ({ isUnseen = false } = {}) =>
    async (dispatch, getState) => {
        const [state, now] = [getState(), Date.now()];
        const refresh = (key) => {
            const { failure, isWanted } = selectRequest(state, key);
            const isRepeat = Boolean(failure) && !isWanted;
            return dispatch(fetchWeather(key, { isQuiet: isUnseen || isRepeat }));
        };
        const isDue = (key) => refreshDueAt(state, key, now) <= now;
        await Promise.all(selectFollowedKeys(state).filter(isDue).map(refresh));
    };

export const secondsUntilAllowed = (state, now) => {
    const wait = allowedAt(state, selectActiveKey(state), now) - now;
    return state.device.isOnline ? Math.max(0, Math.ceil(wait / SECOND)) : 0;
};

/** Pull to refresh and Retry: the cache's age does not count, the minute does. */
export const refreshNow = () => async (dispatch, getState) => {
    const key = selectActiveKey(getState());
    const { attemptedAt } = selectRequest(getState());
    await Promise.all([dispatch(checkConnection()), dispatch(checkLocationPermission())]);
    if (key === CURRENT) await dispatch(locate());
    // Reconnecting or moving may have set off a refresh already.
    const request = selectRequest(getState());
    if (request.pendingId || request.attemptedAt !== attemptedAt) return;
    if (selectActiveKey(getState()) !== key || !selectTarget(getState(), key)) return;

    const seconds = secondsUntilAllowed(getState(), Date.now());
    if (seconds) dispatch(toastShown({ key: "weather.wait", values: { seconds } }));
    else await dispatch(fetchWeather(key, { isQuiet: false }));
};

export const changeSampleWeather = (change) => (dispatch, getState) => {
    dispatch(settingsChanged(change));
    dispatch(refreshForced(selectActiveKey(getState())));
};

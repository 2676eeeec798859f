import { nanoid } from "@reduxjs/toolkit";

import WeatherSource from "@/services/WeatherSource";
import { checkConnection, checkLocationPermission, locate } from "@/state/device/thunks";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey, selectIsCacheRead, selectRequest } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { readSnapshot } from "@/state/storage/snapshots";
import { toastShown } from "@/state/toast";
import { SECOND } from "@/utils/time";

import { allowedAt, refreshDueAt, selectTarget } from "./refreshTimes";
import {
    refreshForced,
    refreshWanted,
    requestFailed,
    requestStarted,
    snapshotFetched,
    snapshotRead
} from "./slice";

const fetchWeather =
    ({ isQuiet }) =>
    async (dispatch, getState) => {
        const state = getState();
        const key = selectActiveKey(state);
        const fail = ({ kind = "unreadable", status = null }) => {
            dispatch(requestFailed({ key, failure: { kind, status } }));
            if (isQuiet || selectActiveKey(getState()) !== key) return;
            dispatch(
                toastShown({
                    key: `failure.${kind}`,
                    values: { status },
                    isAboutFetching: true
                })
            );
        };
        if (!state.device.isOnline) return fail({ kind: "offline" });

        const id = nanoid();
        const { lat, lon, timezone } = selectTarget(state);
        dispatch(requestStarted({ key, id, at: Date.now() }));
        // Deleting a place deletes its request, and with it any claim to a late reply.
        const isAwaited = () => getState().weather.requests[key]?.pendingId === id;
        try {
            const snapshot = await WeatherSource.fetch(lat, lon, timezone, {
                week: state.settings.sampleWeek,
                outcome: state.settings.sampleWeather,
                phoneZone: state.device.phoneZone
            });
            if (isAwaited()) dispatch(snapshotFetched({ key, snapshot }));
        } catch (error) {
            if (isAwaited()) fail(error);
        }
    };

/** Gives a place's snapshot, from storage the first time. */
export const readCache = (key) => async (dispatch, getState) => {
    const cache = () => getState().weather.snapshots[key];
    if (cache() === undefined)
        dispatch(snapshotRead({ key, snapshot: await readSnapshot(key) }));
    return cache();
};

/** Reads the active place's cache, and has it refreshed as soon as it is expired. */
export const attendToPlace = () => async (dispatch, getState) => {
    while (!selectIsCacheRead(getState()))
        await dispatch(readCache(selectActiveKey(getState())));
    const key = selectActiveKey(getState());
    if (key) dispatch(refreshWanted(key));
};

export const refreshIfDue =
    ({ isUnseen = false } = {}) =>
    async (dispatch, getState) => {
        const now = Date.now();
        if (refreshDueAt(getState(), now) > now) return;
        const { failure, isWanted } = selectRequest(getState());
        const isRepeat = Boolean(failure) && !isWanted;
        await dispatch(fetchWeather({ isQuiet: isUnseen || isRepeat }));
    };

export const secondsUntilAllowed = (state, now) =>
    state.device.isOnline
        ? Math.max(0, Math.ceil((allowedAt(state, now) - now) / SECOND))
        : 0;

/** Pull to refresh and Retry: the cache's age does not count, the minute does. */
export const refreshNow = () => async (dispatch, getState) => {
    const { attemptedAt } = selectRequest(getState());
    await dispatch(checkConnection());
    if (selectActiveKey(getState()) === CURRENT) {
        await dispatch(checkLocationPermission());
        await dispatch(locate());
    }
    // Reconnecting or moving may have set off a refresh already.
    const request = selectRequest(getState());
    if (request.pendingId || request.attemptedAt !== attemptedAt) return;
    if (!selectTarget(getState())) return;

    const seconds = secondsUntilAllowed(getState(), Date.now());
    if (seconds) dispatch(toastShown({ key: "weather.wait", values: { seconds } }));
    else await dispatch(fetchWeather({ isQuiet: false }));
};

export const changeSampleWeather = (change) => (dispatch, getState) => {
    dispatch(settingsChanged(change));
    dispatch(refreshForced(selectActiveKey(getState())));
};

import { createSlice } from "@reduxjs/toolkit";

import { loaded, recordRead } from "@/state/loaded";
import { CURRENT, placeDeleted } from "@/state/places/slice";

const requestOf = (weather, key) => (weather.requests[key] ??= {});

const drop = (weather, { payload: key }) => {
    weather.snapshots[key] = null;
    delete weather.requests[key];
};

/**
 * By place key. A snapshot is undefined until storage has been asked, then null if there
 * is none. A request holds `attemptedAt`, `pendingId`, `failure`, `isWanted`, `isForced`.
 */
const slice = createSlice({
    name: "weather",
    initialState: { snapshots: {}, requests: {} },
    reducers: {
        snapshotRead: (weather, { payload: { key, snapshot } }) => {
            if (weather.snapshots[key] === undefined) weather.snapshots[key] = snapshot;
        },
        /** Something happened that is worth a refresh: a launch, a return, a new place. */
        refreshWanted: (weather, { payload: key }) => {
            requestOf(weather, key).isWanted = true;
        },
        /** Other sample data was chosen. It needs no request, so the minute does not count. */
        refreshForced: (weather, { payload: key }) => {
            weather.requests = { [key]: { isForced: true } };
        },
        requestStarted: (weather, { payload: { key, id, at } }) => {
            weather.requests[key] = { attemptedAt: at, pendingId: id };
        },
        requestFailed: (weather, { payload: { key, failure } }) => {
            const { attemptedAt } = requestOf(weather, key);
            weather.requests[key] = { attemptedAt, failure };
        },
        snapshotFetched: (weather, { payload: { key, snapshot } }) => {
            weather.snapshots[key] = { ...snapshot, locationKey: key };
            weather.requests[key] = { attemptedAt: requestOf(weather, key).attemptedAt };
        },
        weatherDropped: drop
    },
    extraReducers: (builder) =>
        builder
            .addCase(loaded, (_, { payload }) => ({
                snapshots: payload.snapshots,
                requests: {}
            }))
            .addCase(placeDeleted, drop)
            .addCase(recordRead, (weather, { payload: { name, value } }) => {
                if (name !== "places") return;
                const kept = [CURRENT, ...value.map(({ id }) => id)];
                for (const key of Object.keys(weather.snapshots))
                    if (!kept.includes(key)) drop(weather, { payload: key });
            })
});

export const {
    snapshotRead,
    refreshWanted,
    refreshForced,
    requestStarted,
    requestFailed,
    snapshotFetched,
    weatherDropped
} = slice.actions;
export default slice.reducer;

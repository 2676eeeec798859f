import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { wearerOf } from "@/advice/wearer";
import createWording from "@/i18n/wording";
import { sourceName } from "@/services/WeatherSource";

import { CURRENT } from "./places/slice";

const NO_REQUEST = {};

export const selectSettings = (state) => state.settings;

/** The same value until a setting that the advice reads is changed. */
export const selectWearer = createSelector([selectSettings], wearerOf, {
    memoize: lruMemoize,
    memoizeOptions: {
        resultEqualityCheck: (last, next) => JSON.stringify(last) === JSON.stringify(next)
    }
});

/** A saved place's id, "current", or null when there is no place to show. */
export const selectActiveKey = ({ settings, places, device, weather }) => {
    const { activeLocationId } = settings;
    if (places.some(({ id }) => id === activeLocationId)) return activeLocationId;

    const permission = device.locationPermission;
    const hasCurrent =
        permission === "undetermined"
            ? weather.snapshots[CURRENT] !== null
            : permission !== "denied";
    if (activeLocationId === CURRENT && hasCurrent) return CURRENT;
    return places[0]?.id ?? (hasCurrent ? CURRENT : null);
};

export const selectActivePlace = (state) => {
    const key = selectActiveKey(state);
    return state.places.find(({ id }) => id === key) ?? null;
};

/** False while the active place's snapshot is still to be read from storage. */
export const selectIsCacheRead = (state) => {
    const key = selectActiveKey(state);
    return key === null || state.weather.snapshots[key] !== undefined;
};

/** The active place's snapshot, unless it is from another source or sample week. */
export const selectSnapshot = (state) => {
    const snapshot = state.weather.snapshots[selectActiveKey(state)];
    if (snapshot?.source !== sourceName()) return null;
    return !snapshot.week || snapshot.week === state.settings.sampleWeek
        ? snapshot
        : null;
};

export const selectPlaceZone = (state) =>
    selectActivePlace(state)?.timezone ??
    selectSnapshot(state)?.timezone ??
    state.device.phoneZone;

export const selectRequest = (state) =>
    state.weather.requests[selectActiveKey(state)] ?? NO_REQUEST;

const wordingOf = lruMemoize((language, unit, uses24Hours, phoneZone) =>
    createWording({ language, unit, uses24Hours, phoneZone })
);

export const selectWording = ({ settings, device }) =>
    wordingOf(settings.language, settings.unit, device.uses24Hours, device.phoneZone);

export const selectNotificationsOn = ({ settings, device }) =>
    settings.notifyEnabled && device.notificationPermission === "granted";

/** All that the notices, the widgets and the watch are made from. */
export const selectScene = createSelector(
    [
        selectSnapshot,
        selectSettings,
        (state) => state.entitlement,
        selectWording,
        (state) => state.device.phoneZone,
        selectActiveKey,
        selectWearer,
        (state) =>
            selectActivePlace(state)?.name ?? selectWording(state).t("places.current")
    ],
    (
        snapshot,
        settings,
        entitlement,
        words,
        phoneZone,
        locationKey,
        wearer,
        placeName
    ) => ({
        snapshot: settings.onboarded ? snapshot : null,
        settings,
        entitlement,
        words,
        phoneZone,
        locationKey,
        wearer,
        placeName
    }),
    { memoize: lruMemoize, argsMemoize: lruMemoize }
);

import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { wearerOf } from "@/advice/wearer";
import createWording from "@/i18n/wording";
import { sourceName } from "@/services/WeatherSource";
import { distanceKm } from "@/utils/distance";
import { OWN_CLOCK } from "@/utils/time";

import { CURRENT } from "./places/slice";

// A place's key is a saved place's id or "current". A selector that is given none answers
// for the active place.

const NO_REQUEST = {};
const OTHER_PLACE_KM = 50;

export const selectSettings = (state) => state.settings;

/** The same value until a setting that the advice reads is changed. */
export const selectWearer = createSelector([selectSettings], wearerOf, {
    memoize: lruMemoize,
    memoizeOptions: {
        resultEqualityCheck: (last, next) => JSON.stringify(last) === JSON.stringify(next)
    }
});

export const selectPlace = (state, key) =>
    state.places.find(({ id }) => id === key) ?? null;

/** With permission undecided, the current location has only its last weather to show. */
export const selectIsAvailable = (state, key) => {
    if (key !== CURRENT) return selectPlace(state, key) !== null;
    const permission = state.device.locationPermission;
    return permission === "undetermined"
        ? state.weather.snapshots[CURRENT] !== null
        : permission !== "denied";
};

/** The key of the place on screen, or null when there is none to show. */
export const selectActiveKey = (state) =>
    [state.settings.activeLocationId, state.places[0]?.id, CURRENT].find((key) =>
        selectIsAvailable(state, key)
    ) ?? null;

/** The place that the user has fixed for notices, widgets and the watch, or null. */
export const selectFixedKey = (state) =>
    selectIsAvailable(state, state.settings.noticePlaceId)
        ? state.settings.noticePlaceId
        : null;

export const selectNoticeKey = (state) => selectFixedKey(state) ?? selectActiveKey(state);

/** The places whose weather is kept fresh. */
export const selectFollowedKeys = (state) =>
    [...new Set([selectActiveKey(state), selectFixedKey(state)])].filter(Boolean);

export const selectActivePlace = (state) => selectPlace(state, selectActiveKey(state));

/** False while the place's snapshot is still to be read from storage. */
export const selectIsCacheRead = (state, key = selectActiveKey(state)) =>
    key === null || state.weather.snapshots[key] !== undefined;

/** Null if it is from another source or sample week, or a spot left far behind. */
export const selectSnapshot = (state, key = selectActiveKey(state)) => {
    const snapshot = state.weather.snapshots[key];
    if (snapshot?.source !== sourceName()) return null;
    if (snapshot.week && snapshot.week !== state.settings.sampleWeek) return null;
    const position = key === CURRENT && state.device.position;
    return position && distanceKm(snapshot, position) > OTHER_PLACE_KM ? null : snapshot;
};

export const selectPlaceZone = (state) =>
    selectActivePlace(state)?.timezone ??
    selectSnapshot(state)?.timezone ??
    state.device.phoneZone;

export const selectRequest = (state, key = selectActiveKey(state)) =>
    state.weather.requests[key] ?? NO_REQUEST;

/**
 * Where to read the phone's time. Its `Date` is right even where its zone rules are old,
 * but on Hermes it keeps the zone of the launch: after a change, the new zone's name serves.
 */
export const selectClockZone = ({ device }) =>
    device.phoneZone === device.zoneAtLaunch ? OWN_CLOCK : device.phoneZone;

const wordingOf = lruMemoize((language, unit, uses24Hours, isMonthFirst, phoneZone) =>
    createWording({ language, unit, uses24Hours, isMonthFirst, phoneZone })
);

export const selectWording = (state) => {
    const { language, unit } = state.settings;
    const { uses24Hours, isMonthFirst } = state.device;
    return wordingOf(language, unit, uses24Hours, isMonthFirst, selectClockZone(state));
};

export const selectNotificationsOn = ({ settings, device }) =>
    settings.notifyEnabled && device.notificationPermission === "granted";

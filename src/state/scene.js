import { lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { selectPlaceTitle } from "./places/titles";
import {
    selectClockZone,
    selectNoticeKey,
    selectSnapshot,
    selectWearer,
    selectWording
} from "./selectors";

const sceneOf = (state) => {
    const { settings, entitlement } = state;
    const locationKey = selectNoticeKey(state);
    return {
        locationKey,
        placeName: selectPlaceTitle(state, locationKey),
        snapshot: settings.onboarded ? selectSnapshot(state, locationKey) : null,
        wearer: selectWearer(state),
        settings,
        entitlement,
        words: selectWording(state),
        phoneZone: selectClockZone(state)
    };
};

/** All that notices, widgets and the watch are made from: one value until a part changes. */
export const selectScene = lruMemoize(sceneOf, { resultEqualityCheck: shallowEqual });

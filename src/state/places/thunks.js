import { getRandomValues } from "expo-crypto";
import { v4 as uuid } from "uuid";

import { settingsChanged } from "@/state/settings/slice";
import { toastShown } from "@/state/toast";
import { distanceKm } from "@/utils/distance";
import plainText from "@/utils/plainText";

import { nameProblem, shortenName } from "./placeName";
import { CURRENT, placeAdded, placeDeleted, placeRenamed } from "./slice";

const MAX_PLACES = 50;
const SAME_PLACE_KM = 1;

export const choosePlace = (activeLocationId) => settingsChanged({ activeLocationId });

/**
 * Saves a search result, unless it is saved already, and makes it active. It gives
 * `{ place, isNew }`, or null if the list is full.
 */
export const addPlace = (result) => (dispatch, getState) => {
    const { places } = getState();
    const saved = places.find((place) => distanceKm(place, result) < SAME_PLACE_KM);
    if (!saved && places.length >= MAX_PLACES) {
        dispatch(toastShown({ key: "places.full", values: { limit: MAX_PLACES } }));
        return null;
    }
    const place = saved ?? {
        // A browser has `randomUUID` only over HTTPS, but random bytes everywhere.
        id: uuid({ random: getRandomValues(new Uint8Array(16)) }),
        name: shortenName(result.name),
        area: [result.district, result.region || result.country]
            .filter(Boolean)
            .join(", "),
        lat: result.lat,
        lon: result.lon,
        timezone: result.timezone,
        createdAt: new Date().toISOString()
    };
    if (!saved) dispatch(placeAdded(place));
    dispatch(choosePlace(place.id));
    return { place, isNew: !saved };
};

/** The key of what is wrong with the name, or null once it is saved. */
export const renamePlace = (id, typed) => (dispatch) => {
    const name = plainText(typed);
    const problem = nameProblem(name);
    if (!problem) dispatch(placeRenamed({ id, name }));
    return problem;
};

export const deletePlace = (id) => (dispatch, getState) => {
    dispatch(placeDeleted(id));
    const { places, settings } = getState();
    if (settings.activeLocationId === id) dispatch(choosePlace(places[0]?.id ?? CURRENT));
};

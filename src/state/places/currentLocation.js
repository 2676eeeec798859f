import { askForLocation, locate } from "@/state/device/thunks";
import { readCache } from "@/state/weather/thunks";

import { CURRENT } from "./slice";
import { choosePlace } from "./thunks";

/** The key of what went wrong, or null once the current location is active. */
export const chooseCurrentLocation = () => async (dispatch, getState) => {
    const chosenBefore = getState().settings.activeLocationId;
    if ((await dispatch(askForLocation())) !== "granted") return "failure.locationDenied";

    // With weather of its own to show, it need not wait for a position.
    const cache = await dispatch(readCache(CURRENT));
    const locating = dispatch(locate());
    if (!cache && !(await locating)) return "failure.noPosition";

    // A city picked during the wait is the later wish.
    if (getState().settings.activeLocationId === chosenBefore)
        dispatch(choosePlace(CURRENT));
    return null;
};

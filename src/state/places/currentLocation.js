import { askForLocation, locate } from "@/state/device/thunks";
import { readCache } from "@/state/weather/thunks";

import { CURRENT } from "./slice";
import { choosePlace } from "./thunks";

/** Gives "chosen", "denied", "noPosition", or "overtaken" if the user chose again meanwhile. */
export const chooseCurrentLocation = () => async (dispatch, getState) => {
    const { placeChoices } = getState();
    if ((await dispatch(askForLocation())) === "denied") return "denied";

    // With weather of its own to show, it need not wait for a position.
    const cache = await dispatch(readCache(CURRENT));
    const locating = dispatch(locate());
    if (!cache && !(await locating)) return "noPosition";

    if (getState().placeChoices !== placeChoices) return "overtaken";
    dispatch(choosePlace(CURRENT));
    return "chosen";
};

import { selectPlace, selectSnapshot, selectWording } from "@/state/selectors";
import isolated from "@/utils/isolated";

import { CURRENT } from "./slice";

/** True while no position says that the current location's weather is for here. */
export const selectIsLastKnown = (state) =>
    state.device.positionStatus !== "found" && selectSnapshot(state, CURRENT) !== null;

/** "Current location" or "Last known location". */
export const selectCurrentTitle = (state) =>
    selectWording(state).t(
        selectIsLastKnown(state) ? "weather.lastKnown" : "places.current"
    );

/** "Near Seoul", or null where the current location is near no bundled city. */
export const selectNearTitle = (state) => {
    const { t, language } = selectWording(state);
    const city = selectSnapshot(state, CURRENT)?.near?.[language];
    return city ? t("weather.near", { city }) : null;
};

export const selectPlaceTitle = (state, key) =>
    key === CURRENT
        ? (selectNearTitle(state) ?? selectCurrentTitle(state))
        : isolated(selectPlace(state, key)?.name ?? "");

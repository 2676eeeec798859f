import { nanoid } from "@reduxjs/toolkit";

import ServiceError from "@/services/ServiceError";
import WeatherSource from "@/services/WeatherSource";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey } from "@/state/selectors";
import { toastShown } from "@/state/toast";
import { logError } from "@/utils/log";
import { HOUR, addDays, dateOf, instantAt } from "@/utils/time";

import { selectTarget, usableSnapshot } from "./refreshTimes";
import { requestFailed, requestStarted, snapshotFetched } from "./slice";

const cityNear = (spot) =>
    import("@/services/PlaceSearch")
        .then(({ default: PlaceSearch }) => PlaceSearch.nearestCity(spot))
        .catch((error) => logError("naming the nearest city", error));

const endOf = ({ hourly }) => Date.parse(hourly.at(-1).time) + HOUR;

const stopsShort = (reply, cache) => {
    const dayAfterTomorrow = addDays(dateOf(reply.current.time), 2);
    const tomorrowsEnd = instantAt(dayAfterTomorrow, "00:00", reply.timezone);
    return endOf(reply) < Math.min(tomorrowsEnd, endOf(cache));
};

const fetchSnapshot = async (state, key) => {
    const { lat, lon, timezone } = selectTarget(state, key);
    const [snapshot, near] = await Promise.all([
        WeatherSource.fetch(lat, lon, timezone, {
            week: state.settings.sampleWeek,
            outcome: state.settings.sampleWeather,
            phoneZone: state.device.phoneZone
        }),
        key === CURRENT ? cityNear({ lat, lon }) : null
    ]);
    const cache = usableSnapshot(state, key, Date.now());
    if (cache && stopsShort(snapshot, cache)) throw new ServiceError("short");
    return { ...snapshot, near };
};

/** Makes one request for the place, whether or not it is due. */
const fetchWeather =
    (key, { isQuiet }) =>
    async (dispatch, getState) => {
        const fail = ({ kind, status = null }) => {
            dispatch(requestFailed({ key, failure: { kind, status } }));
            // With no weather on screen, the screen itself gives the cause.
            const isOnScreen =
                selectActiveKey(getState()) === key &&
                usableSnapshot(getState(), key, Date.now());
            if (isQuiet || !isOnScreen) return;
            dispatch(
                toastShown({ key: `failure.${kind}`, values: { status }, placeKey: key })
            );
        };
        if (!getState().device.isOnline) return fail({ kind: "offline" });

        const id = nanoid();
        dispatch(requestStarted({ key, id, at: Date.now() }));
        // Deleting a place deletes its request, so that a late reply is dropped.
        const isAwaited = () => getState().weather.requests[key]?.pendingId === id;
        try {
            const snapshot = await fetchSnapshot(getState(), key);
            if (isAwaited()) dispatch(snapshotFetched({ key, snapshot }));
        } catch (error) {
            logError("fetching the weather", error);
            if (isAwaited())
                fail(error instanceof ServiceError ? error : { kind: "own" });
        }
    };

export default fetchWeather;

import { locatePresent } from "@/advice/outlook";
import { CURRENT } from "@/state/places/slice";
import {
    selectIsCacheRead,
    selectPlace,
    selectRequest,
    selectSnapshot
} from "@/state/selectors";
import { distanceKm } from "@/utils/distance";
import { MINUTE } from "@/utils/time";

const CACHE_LIFE = 30 * MINUTE;
const REQUEST_GAP = MINUTE;
const GAP_AFTER_FAILURE = 5 * MINUTE;
const MOVE_KM = 5;

/** Where to ask about: `{ lat, lon, timezone }`, or null while that is not known. */
export const selectTarget = (state, key) => {
    if (key !== CURRENT) return selectPlace(state, key);
    const spot = state.device.position ?? state.weather.snapshots[CURRENT];
    return spot ? { lat: spot.lat, lon: spot.lon, timezone: null } : null;
};

/** The place's snapshot if it covers `now`, else null. */
export const usableSnapshot = (state, key, now) => {
    const snapshot = selectSnapshot(state, key);
    return snapshot && locatePresent(snapshot, now) ? snapshot : null;
};

const expiresAt = (state, key, now) => {
    const snapshot = usableSnapshot(state, key, now);
    if (!snapshot) return 0;
    const fetchedAt = Date.parse(snapshot.fetchedAt);
    const hasMoved = distanceKm(snapshot, selectTarget(state, key)) > MOVE_KM;
    return fetchedAt > now || hasMoved ? 0 : fetchedAt + CACHE_LIFE;
};

/** One request a minute for each place. A date in the future means the clock moved back. */
export const allowedAt = (state, key, now, gap = REQUEST_GAP) => {
    const last =
        selectRequest(state, key).attemptedAt ??
        Date.parse(selectSnapshot(state, key)?.fetchedAt);
    return last <= now ? last + gap : 0;
};

/** When the place is next to be refreshed unasked; Infinity if time alone won't do. */
export const refreshDueAt = (state, key, now) => {
    const { pendingId, failure, isWanted, isForced } = selectRequest(state, key);
    const { isOnline, positionStatus } = state.device;
    // Asking about the old spot now would cost the new one its request for a minute.
    const isLocating = key === CURRENT && positionStatus === "locating";
    const isReady = selectIsCacheRead(state, key) && selectTarget(state, key);
    if (pendingId || isLocating || !isReady) return Infinity;
    if (isForced) return 0;

    const wasOffline = failure?.kind === "offline";
    if (!isOnline) return wasOffline && !isWanted ? Infinity : expiresAt(state, key, now);
    const gap = failure && !wasOffline && !isWanted ? GAP_AFTER_FAILURE : REQUEST_GAP;
    return Math.max(expiresAt(state, key, now), allowedAt(state, key, now, gap));
};

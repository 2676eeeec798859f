import { locatePresent } from "@/advice/outlook";
import { CURRENT } from "@/state/places/slice";
import {
    selectActiveKey,
    selectActivePlace,
    selectIsCacheRead,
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
export const selectTarget = (state) => {
    if (selectActiveKey(state) !== CURRENT) return selectActivePlace(state);
    const spot = state.device.position ?? state.weather.snapshots[CURRENT];
    return spot ? { lat: spot.lat, lon: spot.lon, timezone: null } : null;
};

const expiresAt = (state, now) => {
    const snapshot = selectSnapshot(state);
    if (!snapshot || !locatePresent(snapshot, now)) return 0;
    const fetchedAt = Date.parse(snapshot.fetchedAt);
    const hasMoved = distanceKm(snapshot, selectTarget(state)) > MOVE_KM;
    return fetchedAt > now || hasMoved ? 0 : fetchedAt + CACHE_LIFE;
};

/** One request a minute for each place. A date in the future means the clock moved back. */
export const allowedAt = (state, now, gap = REQUEST_GAP) => {
    const last =
        selectRequest(state).attemptedAt ?? Date.parse(selectSnapshot(state)?.fetchedAt);
    return last <= now ? last + gap : 0;
};

/** When the active place is next to be refreshed unasked; Infinity if time alone won't do. */
export const refreshDueAt = (state, now) => {
    const { pendingId, failure, isWanted, isForced } = selectRequest(state);
    const { isOnline, positionStatus } = state.device;
    // Asking about the old spot now would cost the new one its request for a minute.
    const isLocating =
        selectActiveKey(state) === CURRENT && positionStatus === "locating";
    if (pendingId || isLocating || !selectIsCacheRead(state) || !selectTarget(state)) {
        return Infinity;
    }
    if (isForced) return 0;

    const wasOffline = failure?.kind === "offline";
    if (!isOnline) return wasOffline && !isWanted ? Infinity : expiresAt(state, now);
    const gap = failure && !wasOffline && !isWanted ? GAP_AFTER_FAILURE : REQUEST_GAP;
    return Math.max(expiresAt(state, now), allowedAt(state, now, gap));
};

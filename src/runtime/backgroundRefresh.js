import { checkDevice } from "@/state/device/thunks";
import { checkExpiry } from "@/state/entitlement/thunks";
import { attendToPlaces, refreshIfDue } from "@/state/weather/thunks";

import { whenLoaded } from "./store";

// The app may have left a request running as it went to the background.
const requestsEnded = (store) =>
    new Promise((resolve) => {
        const check = () => {
            const requests = Object.values(store.getState().weather.requests);
            if (requests.some(({ pendingId }) => pendingId)) return;
            unsubscribe();
            resolve();
        };
        const unsubscribe = store.subscribe(check);
        check();
    });

/** Ends when the writes, notices, widgets and watch are done. False if storage failed. */
export default async function refreshInBackground() {
    const { store, isIntact, save, publish } = await whenLoaded();
    // The process outlives a run, so a read that failed in the last one is tried again.
    await save();
    if (!isIntact()) return false;

    await Promise.all([store.dispatch(checkDevice()), store.dispatch(checkExpiry())]);
    await store.dispatch(attendToPlaces());
    // A toast would wait for the next open, and be untrue by then.
    await store.dispatch(refreshIfDue({ isUnseen: true }));
    await requestsEnded(store);
    await Promise.all([save(), publish()]);
    return true;
}

import { checkDevice } from "@/state/device/thunks";
import { checkExpiry } from "@/state/entitlement/thunks";
import { selectRequest } from "@/state/selectors";
import { attendToPlace, refreshIfDue } from "@/state/weather/thunks";

import { whenLoaded } from "./store";

// The app may have left a request running as it went to the background.
const requestEnded = (store) =>
    new Promise((resolve) => {
        const check = () => {
            if (selectRequest(store.getState()).pendingId) return;
            unsubscribe();
            resolve();
        };
        const unsubscribe = store.subscribe(check);
        check();
    });

/** Ends when the writes, notices, widgets and watch are done. False if storage failed. */
export default async function refreshInBackground() {
    const { store, isIntact, save, publish } = await whenLoaded();
    if (!isIntact) return false;

    await Promise.all([store.dispatch(checkDevice()), store.dispatch(checkExpiry())]);
    await store.dispatch(attendToPlace());
    // A toast would wait for the next open, and be untrue by then.
    await store.dispatch(refreshIfDue({ isUnseen: true }));
    await requestEnded(store);
    await Promise.all([save(), publish()]);
    return true;
}

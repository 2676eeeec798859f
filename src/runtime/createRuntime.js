import { configureStore } from "@reduxjs/toolkit";

import device from "@/state/device/slice";
import entitlement from "@/state/entitlement/slice";
import { loaded } from "@/state/loaded";
import notices from "@/state/notices";
import places from "@/state/places/slice";
import settings from "@/state/settings/slice";
import load from "@/state/storage/load";
import toast, { toastShown } from "@/state/toast";
import weather from "@/state/weather/slice";

import createPublisher from "./publisher";
import createSaver from "./saver";

/** A store, and the promise of its load. `settings` is null until that ends. */
export default function createRuntime() {
    const saver = createSaver();
    const store = configureStore({
        reducer: { settings, places, entitlement, weather, device, notices, toast },
        // The development checks walk every hour of every snapshot on each action.
        middleware: (defaults) =>
            defaults({ immutableCheck: false, serializableCheck: false }).concat(
                saver.middleware
            ),
        devTools: __DEV__
    });

    const loading = load().then(({ state, unread, isIntact, problem }) => {
        store.dispatch(loaded(state));
        if (problem) store.dispatch(toastShown({ key: problem }));
        saver.start(store, unread);
        const publisher = createPublisher(store, isIntact);
        return { store, isIntact, unread, save: saver.flush, ...publisher };
    });

    return { store, loading };
}

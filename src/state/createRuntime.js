import { configureStore } from "@reduxjs/toolkit";

import device from "./device/slice";
import entitlement from "./entitlement/slice";
import { loaded } from "./loaded";
import notices from "./notices";
import places from "./places/slice";
import createPublisher from "./publisher";
import settings from "./settings/slice";
import load from "./storage/load";
import createSaver from "./storage/saver";
import toast, { toastShown } from "./toast";
import weather from "./weather/slice";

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

import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import device from "@/state/device/slice";
import entitlement from "@/state/entitlement/slice";
import { loaded } from "@/state/loaded";
import notices from "@/state/notices";
import placeChoices from "@/state/places/choices";
import places from "@/state/places/slice";
import settings from "@/state/settings/slice";
import load from "@/state/storage/load";
import toast, { toastShown } from "@/state/toast";
import weather from "@/state/weather/slice";

import startPublisher from "./publisher";
import startSaver from "./saver";

/** A store, and the promise of its load. `settings` is null until that ends. */
export default function createRuntime() {
    const { middleware, startListening: listen } = createListenerMiddleware();
    const store = configureStore({
        reducer: {
            settings,
            places,
            placeChoices,
            entitlement,
            weather,
            device,
            notices,
            toast
        },
        // The development checks walk every hour of every snapshot on each action.
        middleware: (defaults) =>
            defaults({ immutableCheck: false, serializableCheck: false }).prepend(
                middleware
            ),
        devTools: __DEV__
    });

    const loading = load().then(({ state, records, problem }) => {
        store.dispatch(loaded(state));
        if (problem) store.dispatch(toastShown({ key: problem, isImportant: true }));
        const saver = startSaver(store, listen, records);
        const publisher = startPublisher(store, listen, saver.isIntact);
        return { store, listen, ...saver, ...publisher };
    });

    return { store, loading };
}

import { createSlice } from "@reduxjs/toolkit";

import { recordRead } from "./loaded";
import { snapshotFetched } from "./weather/slice";

const queue = (shown, added) =>
    shown?.isImportant && shown.key !== added.key
        ? { ...shown, next: queue(shown.next, added) }
        : { ...added, next: shown?.next };

const without = (toast, isOutdated) => {
    if (!toast) return null;
    const next = without(toast.next, isOutdated);
    if (isOutdated(toast)) return next;
    return toast.next ? { ...toast, next } : toast;
};

/** A new toast replaces the one shown, or waits as its `next` if that one `isImportant`. */
const slice = createSlice({
    name: "toast",
    initialState: null,
    reducers: {
        /** `{ key, values }` to be worded when shown, or finished `{ text }`. */
        toastShown: (toast, { payload }) => queue(toast, payload),
        toastDismissed: (toast) => toast?.next ?? null
    },
    // "You are offline" must not stand over weather that has just arrived.
    extraReducers: (builder) =>
        builder
            .addCase(snapshotFetched, (toast, { payload }) =>
                without(toast, ({ placeKey }) => placeKey === payload.key)
            )
            .addCase(recordRead, (toast, { payload }) =>
                without(toast, ({ key }) => key === `failure.record.${payload.name}`)
            )
});

export const { toastShown, toastDismissed } = slice.actions;
export default slice.reducer;

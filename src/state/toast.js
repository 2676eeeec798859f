import { createSlice } from "@reduxjs/toolkit";

import { snapshotFetched } from "./weather/slice";

const slice = createSlice({
    name: "toast",
    initialState: null,
    reducers: {
        /** `{ key, values }` to be worded when shown, or finished `{ text }`. */
        toastShown: (_, { payload }) => payload,
        toastDismissed: () => null
    },
    // "You are offline" must not stand over weather that has just arrived.
    extraReducers: (builder) =>
        builder.addCase(snapshotFetched, (toast) =>
            toast?.isAboutFetching ? null : toast
        )
});

export const { toastShown, toastDismissed } = slice.actions;
export default slice.reducer;

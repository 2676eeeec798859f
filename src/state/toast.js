import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
    name: "toast",
    initialState: null,
    reducers: {
        /** `{ key, values }` to be worded when shown, or finished `{ text }`. */
        toastShown: (_, { payload }) => payload,
        toastDismissed: () => null
    }
});

export const { toastShown, toastDismissed } = slice.actions;
export default slice.reducer;

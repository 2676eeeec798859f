import { createSlice } from "@reduxjs/toolkit";

/** What the Notifier holds, for Settings to show. */
const slice = createSlice({
    name: "notices",
    initialState: [],
    reducers: { noticesScheduled: (_, { payload }) => payload }
});

export const { noticesScheduled } = slice.actions;
export default slice.reducer;

import { createSlice } from "@reduxjs/toolkit";

import { followStorage } from "@/state/loaded";

const slice = createSlice({
    name: "settings",
    initialState: null,
    reducers: {
        settingsChanged: (settings, { payload }) => {
            Object.assign(settings, payload);
        }
    },
    extraReducers: followStorage("settings")
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;

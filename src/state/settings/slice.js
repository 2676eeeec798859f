import { createSlice } from "@reduxjs/toolkit";

import { FREE_NOTIFY_TIME } from "@/state/entitlement/premium";
import { entitlementChanged } from "@/state/entitlement/slice";
import { loaded } from "@/state/loaded";

const slice = createSlice({
    name: "settings",
    initialState: null,
    reducers: {
        settingsChanged: (settings, { payload }) => {
            Object.assign(settings, payload);
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(loaded, (_, { payload }) => payload.settings)
            .addCase(entitlementChanged, (settings, { payload }) => {
                if (!payload.isPremium) settings.notifyTime = FREE_NOTIFY_TIME;
            })
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;

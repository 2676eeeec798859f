import { createSlice } from "@reduxjs/toolkit";

import { loaded } from "@/state/loaded";

const slice = createSlice({
    name: "entitlement",
    initialState: null,
    reducers: { entitlementChanged: (_, { payload }) => payload },
    extraReducers: (builder) =>
        builder.addCase(loaded, (_, { payload }) => payload.entitlement)
});

export const { entitlementChanged } = slice.actions;
export default slice.reducer;

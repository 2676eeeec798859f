import { createSlice } from "@reduxjs/toolkit";

import { followStorage } from "@/state/loaded";

const slice = createSlice({
    name: "entitlement",
    initialState: null,
    reducers: { entitlementChanged: (_, { payload }) => payload },
    extraReducers: followStorage("entitlement")
});

export const { entitlementChanged } = slice.actions;
export default slice.reducer;

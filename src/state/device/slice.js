import { createSlice } from "@reduxjs/toolkit";

import { loaded } from "@/state/loaded";

/** What the phone says. None of it is stored; a permission is null until it is read. */
const slice = createSlice({
    name: "device",
    initialState: {
        isOnline: true,
        locationPermission: null,
        notificationPermission: null,
        position: null,
        positionStatus: "idle",
        phoneZone: null,
        zoneAtLaunch: null,
        isMonthFirst: false,
        uses24Hours: true
    },
    reducers: {
        deviceChanged: (device, { payload }) => {
            Object.assign(device, payload);
        }
    },
    extraReducers: (builder) =>
        builder.addCase(loaded, (device, { payload }) => ({
            ...device,
            ...payload.clock,
            zoneAtLaunch: payload.clock.phoneZone
        }))
});

export const { deviceChanged } = slice.actions;
export default slice.reducer;

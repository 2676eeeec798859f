import { createSlice } from "@reduxjs/toolkit";

import { followStorage } from "@/state/loaded";

/** The key of the phone's own position, beside the saved places' ids. */
export const CURRENT = "current";

const slice = createSlice({
    name: "places",
    initialState: [],
    reducers: {
        placeAdded: (places, { payload }) => [...places, payload],
        placeRenamed: (places, { payload: { id, name } }) =>
            places.map((place) => (place.id === id ? { ...place, name } : place)),
        placeDeleted: (places, { payload: id }) =>
            places.filter((place) => place.id !== id)
    },
    extraReducers: followStorage("places")
});

export const { placeAdded, placeRenamed, placeDeleted } = slice.actions;
export default slice.reducer;

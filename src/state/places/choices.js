import { createReducer } from "@reduxjs/toolkit";

import { settingsChanged } from "@/state/settings/slice";

/** How often a place has been chosen. Choosing the active one again counts too. */
export default createReducer(0, (builder) =>
    builder.addCase(settingsChanged, (count, { payload }) =>
        payload.activeLocationId ? count + 1 : count
    )
);

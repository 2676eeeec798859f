import { createAction } from "@reduxjs/toolkit";

/** Everything that launch reads, in one action: each slice takes its own part. */
export const loaded = createAction("loaded");

/** A record was found changed in storage: `{ name, value }` is now that part of the state. */
export const recordRead = createAction("recordRead");

/** Has the slice of the record `name` follow what is read from storage. */
export const followStorage = (name) => (builder) =>
    builder
        .addCase(loaded, (_, { payload }) => payload[name])
        .addCase(recordRead, (part, { payload }) =>
            payload.name === name ? payload.value : part
        );

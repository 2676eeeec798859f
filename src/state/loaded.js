import { createAction } from "@reduxjs/toolkit";

/** Everything that launch reads, in one action: each slice takes its own part. */
export const loaded = createAction("loaded");

// What the local services can act out. The first of each is the default.
export const SAMPLE_WEEKS = ["spring", "heat", "rain", "snow"];
export const SAMPLE_OUTCOMES = ["success", "slow", "unreachable", "refusing"];
export const PURCHASE_OUTCOMES = ["success", "cancel", "failure", "lapse"];

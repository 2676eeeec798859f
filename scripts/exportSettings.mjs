/**
 * For `expo export`. With live bindings, Metro cannot put off a default import until it is
 * used. Nothing in the web bundle needs them.
 */
export default { EXPO_UNSTABLE_LIVE_BINDINGS: "0" };

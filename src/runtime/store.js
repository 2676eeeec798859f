import createRuntime from "./createRuntime";

let runtime;

// The app, the background task and the Android widget share one store and one load.
const getRuntime = () => (runtime ??= createRuntime());

export const getStore = () => getRuntime().store;

/** The store, `listen`, and the saver's and publisher's functions, once storage is read. */
export const whenLoaded = () => getRuntime().loading;

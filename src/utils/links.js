import { router } from "expo-router";

let linkedAt = -Infinity;
const linkListeners = new Set();

/** A widget or a notification has said where to go, which outranks the time of day. */
export const noteLink = () => {
    linkedAt = Date.now();
    linkListeners.forEach((listener) => listener());
};

export const wasLinkedSince = (instant) => linkedAt >= instant;

export const onLink = (listener) => {
    linkListeners.add(listener);
    return () => linkListeners.delete(listener);
};

/** Closes whatever is stacked above the tabs, and shows the one at `route`. */
export const openTab = (route) =>
    router.canDismiss() ? router.dismissTo(route) : router.navigate(route);

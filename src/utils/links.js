import { router } from "expo-router";

let linkedAt = -Infinity;

/** A widget or a notification has said where to go, which outranks the time of day. */
export const noteLink = () => {
    linkedAt = Date.now();
};

export const wasLinkedSince = (instant) => linkedAt >= instant;

/** Tabs stand side by side: opening one stacks nothing up. */
export const openTab = (route) => router.dismissTo(route);

export const goBack = (fallback) =>
    router.canGoBack() ? router.back() : router.replace(fallback);

import { AppState } from "react-native";

import { SECOND } from "./time";

// Often enough to notice a clock that was set by hand.
const TICK = 15 * SECOND;

/** Calls `listener(leftAt)` when the app comes back from the background. */
export const onResume = (listener) => {
    let leftAt = AppState.currentState === "background" ? Date.now() : null;
    const subscription = AppState.addEventListener("change", (status) => {
        if (status === "background") leftAt ??= Date.now();
        if (status !== "active" || leftAt === null) return;
        const since = leftAt;
        leftAt = null;
        listener(since);
    });
    return () => subscription.remove();
};

/** Calls `listener` on each multiple of `step`, so that an hour turns on the dot. */
export const onTick = (listener, step = TICK) => {
    let timer;
    const arm = () => {
        timer = setTimeout(tick, step - (Date.now() % step));
    };
    const tick = () => {
        arm();
        listener();
    };
    arm();
    return () => clearTimeout(timer);
};

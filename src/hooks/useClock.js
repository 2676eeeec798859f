import { useCallback, useSyncExternalStore } from "react";

import { onResume, onTick } from "@/utils/appEvents";

/**
 * The one source of time for components. `read(now)` gives a string, number, boolean or
 * stable object, and the component is drawn again only when that changes.
 */
export default function useClock(read, step) {
    const subscribe = useCallback(
        (notify) => {
            const stops = [onTick(notify, step), onResume(notify)];
            return () => stops.forEach((stop) => stop());
        },
        [step]
    );
    return useSyncExternalStore(subscribe, () => read(Date.now()));
}

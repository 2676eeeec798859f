import { startTransition, useEffect, useState } from "react";

import useOutlook from "@/hooks/useOutlook";
import { SECOND } from "@/utils/time";

// Long enough for the launch's own work, and usually its refresh, to be over.
const SETTLES_AFTER = 2 * SECOND;

/** True once weather has been on screen a while. What that sets off gives way to taps. */
export default function useIsSettled() {
    const hasWeather = Boolean(useOutlook());
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        if (!hasWeather) return;
        const settle = () => startTransition(() => setIsSettled(true));
        const timer = setTimeout(settle, SETTLES_AFTER);
        return () => clearTimeout(timer);
    }, [hasWeather]);
    return isSettled;
}

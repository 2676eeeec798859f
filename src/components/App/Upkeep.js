import { useEffect } from "react";

import useAfterPaint from "@/hooks/useAfterPaint";
import useOutsideTaps from "@/hooks/useOutsideTaps";
import keepCurrent from "@/runtime/keepCurrent";
import { whenLoaded } from "@/runtime/store";

/** What runs beside the screens for as long as the app is open. */
const Upkeep = () => {
    const hasPainted = useAfterPaint();
    useOutsideTaps();

    useEffect(() => {
        if (!hasPainted) return;
        const started = whenLoaded().then(keepCurrent);
        return () => {
            started.then((stop) => stop());
        };
    }, [hasPainted]);

    return null;
};

export default Upkeep;

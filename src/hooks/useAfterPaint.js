import { useEffect, useState } from "react";

import afterPaint from "@/utils/afterPaint";

import useScreen from "./useScreen";

/** False until a component has first been seen, for parts that can follow a frame later. */
export default function useAfterPaint() {
    const screen = useScreen();
    const [hasPainted, setHasPainted] = useState(false);
    useEffect(() => {
        if (hasPainted) return;
        let cancel;
        const awaitPaint = () => {
            cancel ??= afterPaint(() => setHasPainted(true));
        };
        if (!screen || screen.isFocused()) awaitPaint();
        const stopListening = screen?.addListener("focus", awaitPaint);
        return () => {
            stopListening?.();
            cancel?.();
        };
    }, [screen, hasPainted]);
    return hasPainted;
}

import { useEffect, useState } from "react";

import useScreen from "./useScreen";

/** False until a component has first been seen, for parts that can follow a frame later. */
export default function useAfterPaint() {
    const screen = useScreen();
    const [hasPainted, setHasPainted] = useState(false);
    useEffect(() => {
        if (hasPainted) return;
        let frame, timer;
        const awaitPaint = () => {
            frame ??= requestAnimationFrame(() => {
                timer = setTimeout(() => setHasPainted(true));
            });
        };
        if (!screen || screen.isFocused()) awaitPaint();
        const stopListening = screen?.addListener("focus", awaitPaint);
        return () => {
            stopListening?.();
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [screen, hasPainted]);
    return hasPainted;
}

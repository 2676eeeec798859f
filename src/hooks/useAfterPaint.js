import { useEffect, useState } from "react";

/** False until the first paint is on screen, for parts that can follow a frame later. */
export default function useAfterPaint() {
    const [hasPainted, setHasPainted] = useState(false);
    useEffect(() => {
        let timer;
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => setHasPainted(true));
        });
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, []);
    return hasPainted;
}

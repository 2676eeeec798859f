import { useLayoutEffect, useRef, useState } from "react";

/** Opens a horizontal ScrollView at `x`, and goes back there when `returns` goes up. */
export default function useOpeningScroll(x, returns) {
    const ref = useRef(null);
    // A phone cannot scroll before its first layout, and a browser ignores this prop.
    const [contentOffset] = useState({ x, y: 0 });
    const opened = useRef(0);
    useLayoutEffect(() => {
        if (returns || x !== opened.current) ref.current.scrollTo({ x, animated: false });
        opened.current = x;
    }, [x, returns]);
    return { ref, contentOffset };
}

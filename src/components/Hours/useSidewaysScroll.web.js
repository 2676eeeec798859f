import { useLayoutEffect, useRef, useState } from "react";

// A mouse wheel turns only one way. At either end of the strip it scrolls the page again.
const followWheel = (event) => {
    const strip = event.currentTarget;
    if (event.ctrlKey || Math.abs(event.deltaX) > Math.abs(event.deltaY)) return;
    const before = strip.scrollLeft;
    strip.scrollLeft += event.deltaY;
    if (strip.scrollLeft !== before) event.preventDefault();
};

export default function useSidewaysScroll(x) {
    const ref = useRef(null);
    const [opening] = useState(x);
    useLayoutEffect(() => {
        const strip = ref.current.getScrollableNode();
        if (opening) strip.scrollLeft = opening;
        strip.addEventListener("wheel", followWheel, { passive: false });
        return () => strip.removeEventListener("wheel", followWheel);
    }, [opening]);
    return { ref };
}

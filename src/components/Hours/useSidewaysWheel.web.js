import { useEffect } from "react";

// At either end of the strip, the wheel scrolls the page again.
const followWheel = (event) => {
    const strip = event.currentTarget;
    if (event.ctrlKey || Math.abs(event.deltaX) > Math.abs(event.deltaY)) return;
    const before = strip.scrollLeft;
    strip.scrollLeft += event.deltaY;
    if (strip.scrollLeft !== before) event.preventDefault();
};

/** Lets a mouse wheel, which turns only one way, scroll a horizontal ScrollView. */
export default function useSidewaysWheel(ref) {
    useEffect(() => {
        const strip = ref.current.getScrollableNode();
        strip.addEventListener("wheel", followWheel, { passive: false });
        return () => strip.removeEventListener("wheel", followWheel);
    }, [ref]);
}

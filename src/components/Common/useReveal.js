import { createContext, useCallback, useContext, useRef } from "react";

import { sizes } from "@/utils/theme";

/** A ref to the ScrollView or FlatList of the page. */
export const ScrollerContext = createContext(null);

const edgesOf = (view) =>
    new Promise((resolve) =>
        view.measureInWindow((left, top, width, height) =>
            resolve({ top, bottom: top + height })
        )
    );

/** `[ref, reveal]`: `reveal()` scrolls the page just far enough to show the ref's view. */
export default function useReveal() {
    const scrollerRef = useContext(ScrollerContext);
    const ref = useRef(null);

    const reveal = useCallback(async () => {
        const view = await edgesOf(ref.current);
        // The page may have closed meanwhile.
        if (!scrollerRef.current) return;
        const scroller = scrollerRef.current.getScrollResponder();
        const [frame, contents] = await Promise.all(
            [scroller.getNativeScrollRef(), scroller.getInnerViewRef()].map(edgesOf)
        );
        const hiddenBelow = Math.max(0, view.bottom + sizes.gap - frame.bottom);
        // Of a view that is taller than the page, the top is shown.
        const distance = Math.min(hiddenBelow, view.top - frame.top);
        if (distance) scroller.scrollTo({ y: frame.top - contents.top + distance });
    }, [scrollerRef]);

    return [ref, reveal];
}

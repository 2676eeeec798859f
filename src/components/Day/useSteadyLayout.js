import { useCallback, useRef } from "react";

/**
 * Keeps a tapped period or hour under the finger while the advice between the two changes
 * size. A choice records the layout at its tap: the advice then keeps at least that height,
 * and the page scrolls by what it grows. If the outfit is scrolled out of sight when an
 * hour is tapped, it moves below the plan, next to the strip.
 */
export default function useSteadyLayout(choice, onChoose) {
    const page = useRef(null);
    const box = useRef({ y: 0, height: 0 });
    const isOutfitLast = useRef(false);

    const choose = useCallback(
        (next) => {
            const { y, height } = box.current;
            const offset = page.current.getNativeScrollRef()?.scrollTop ?? 0;
            isOutfitLast.current =
                Boolean(next.at) && (isOutfitLast.current || offset > y);
            // At the top of the page, nothing below the tabs can move them.
            const isHeld = Boolean(next.at) || offset > 0;
            const held = {
                height,
                offset,
                isOutfitLast: isOutfitLast.current
            };
            onChoose(isHeld ? { ...next, held } : next);
        },
        [onChoose]
    );

    const { at, held } = choice;
    return {
        choose,
        page,
        adviceStyle: held && {
            minHeight: held.height,
            flexDirection: held.isOutfitLast ? "column-reverse" : "column"
        },
        onAdviceLayout: ({ nativeEvent: { layout } }) => {
            const hasGrown =
                at && layout.height > Math.max(held.height, box.current.height);
            if (layout.height) box.current = layout;
            if (hasGrown)
                page.current.scrollTo({
                    y: held.offset + layout.height - held.height,
                    animated: false
                });
        }
    };
}

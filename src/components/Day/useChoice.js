import { useCallback, useRef, useState } from "react";

/**
 * What is chosen in a day: a `{ period }`, an hour's instant `{ at }`, or `{}` for the
 * first tab, whose `returns` are counted.
 *
 * It also keeps the tapped tab or hour under the finger while the advice between the two
 * changes size. The advice is held to at least its height at the tap, and `page` scrolls by
 * what it grows. If the outfit is out of sight when an hour is tapped, it moves below the
 * plan, next to the strip.
 */
export default function useChoice(page) {
    const [choice, setChoice] = useState({ returns: 0 });
    const box = useRef({ y: 0, height: 0 });

    const choose = useCallback(
        ({ period, at }) => {
            const { y, height } = box.current;
            const offset = page.current.getNativeScrollRef()?.scrollTop ?? 0;
            setChoice(({ returns, held }) => {
                const isOutfitLast = at && (held?.isOutfitLast || offset > y);
                return {
                    period,
                    at,
                    returns: period || at ? returns : returns + 1,
                    // At the top of the page, nothing below the tabs can move them.
                    held: at || offset > 0 ? { height, offset, isOutfitLast } : null
                };
            });
        },
        [page]
    );

    const { at, held } = choice;
    const onLayout = ({ nativeEvent: { layout } }) => {
        const hasGrown = at && layout.height > Math.max(held.height, box.current.height);
        // A screen that is not in front measures nothing.
        if (layout.height) box.current = layout;
        if (hasGrown)
            page.current.scrollTo({
                y: held.offset + layout.height - held.height,
                animated: false
            });
    };
    const heldStyle = held && {
        minHeight: held.height,
        flexDirection: held.isOutfitLast ? "column-reverse" : "column"
    };
    return { choice, choose, heldStyle, onLayout };
}

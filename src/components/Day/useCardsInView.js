import { useMemo, useRef } from "react";

const MARGIN = 8;

/** Lets a tap far down the page bring the outfit's cards back into view. */
export default function useCardsInView() {
    const page = useRef(null);
    const offset = useRef(0);
    const top = useRef(0);
    return useMemo(
        () => ({
            scrolling: {
                ref: page,
                scrollEventThrottle: 50,
                onScroll: ({ nativeEvent }) => {
                    offset.current = nativeEvent.contentOffset.y;
                }
            },
            cards: {
                onLayout: ({ nativeEvent }) => {
                    top.current = nativeEvent.layout.y - MARGIN;
                },
                reveal: () => {
                    if (offset.current > top.current)
                        page.current.scrollTo({ y: top.current });
                }
            }
        }),
        []
    );
}

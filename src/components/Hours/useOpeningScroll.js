import { useLayoutEffect, useRef, useState } from "react";

/** Props that open a horizontal ScrollView at `x`, and again with each return to the first tab. */
export default function useOpeningScroll(x, choice) {
    const ref = useRef(null);
    const [contentOffset] = useState({ x, y: 0 });
    const done = useRef({ x: 0, choice });
    useLayoutEffect(() => {
        const isNew = done.current.x !== x || done.current.choice !== choice;
        if (isNew && !choice.at && !choice.period)
            ref.current.scrollTo({ x, animated: false });
        done.current = { x, choice };
    }, [x, choice]);
    return { ref, contentOffset };
}

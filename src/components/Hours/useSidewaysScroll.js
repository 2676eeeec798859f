import { useState } from "react";

/** Props that open a horizontal ScrollView at `x`. */
export default function useSidewaysScroll(x) {
    const [contentOffset] = useState({ x, y: 0 });
    return { contentOffset };
}

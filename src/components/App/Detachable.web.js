import { useIsFocused } from "expo-router";
import { useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";

import layout from "@/components/Common/layout";

const createHolder = () => {
    const element = document.createElement("div");
    element.style.display = "contents";

    // A browser forgets how far an element was scrolled once it leaves the page.
    const offsets = new Map();
    const noteOffset = ({ target }) =>
        offsets.set(target, {
            scrollLeft: target.scrollLeft,
            scrollTop: target.scrollTop
        });
    element.addEventListener("scroll", noteOffset, { capture: true });

    const attachTo = (parent) => {
        parent.append(element);
        for (const [scroller, offset] of offsets) {
            if (scroller.isConnected) Object.assign(scroller, offset);
            else offsets.delete(scroller);
        }
    };
    return { element, ref: (parent) => void (parent && attachTo(parent)) };
};

/**
 * In a browser the navigators leave a covered screen in the page, where the keyboard and
 * "Find" still reach it. This takes it out, with its state, until it is in front again.
 */
const Detachable = ({ children }) => {
    const [{ element, ref }] = useState(createHolder);
    return (
        <>
            {useIsFocused() && <View ref={ref} style={layout.fill} />}
            {createPortal(children, element)}
        </>
    );
};

export default Detachable;

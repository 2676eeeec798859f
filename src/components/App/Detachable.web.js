import { useIsFocused } from "expo-router";
import { useState } from "react";
import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";

import layout from "@/components/Common/layout";

const createHolder = () => {
    const element = document.createElement("div");
    element.style.display = "contents";
    const attach = (parent) => {
        if (!element.parentNode) parent?.append(element);
    };
    return { element, attach };
};

/**
 * In a browser the navigators leave a covered screen where the eye, the keyboard and
 * "Find" still reach it. Here it joins the page when first shown, and is hidden when covered.
 */
const Detachable = ({ children }) => {
    const [{ element, attach }] = useState(createHolder);
    const state = useIsFocused()
        ? { ref: attach, style: layout.fill }
        : { testID: "covered", style: [layout.fill, styles.covered] };
    return (
        <>
            <View {...state} />
            {createPortal(children, element)}
        </>
    );
};

const styles = StyleSheet.create({
    // Safari before 18 knows only the second.
    covered: { contentVisibility: "hidden", opacity: 0 }
});

export default Detachable;

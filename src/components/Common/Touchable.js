import { Platform, Pressable, StyleSheet } from "react-native";

import { sizes } from "@/utils/theme";

import { guardSpot, isSecondTap } from "./secondTap";

const NEEDS_SPACE_KEY = ["switch", "radio", "tab"];

/**
 * Anything that can be tapped: thumb-sized, and dimmed while it is pressed. A double tap
 * counts once, unless it starts on a tab or on a control that `repeats`, like a stepper.
 */
const Touchable = ({
    role = "button",
    repeats = role === "tab",
    style,
    onPress,
    ...props
}) => {
    const press = (event) => {
        if (isSecondTap(event)) return;
        if (!repeats) guardSpot(event);
        onPress();
    };
    // On the web, only buttons answer the space bar by themselves.
    const onKeyDown = (event) => {
        if (event.key !== " ") return;
        event.preventDefault();
        onPress();
    };
    // Phones know neither "pressed" nor "current", and browsers allow a button no other.
    const isMarked = props["aria-pressed"] || props["aria-current"];
    return (
        <Pressable
            role={role}
            aria-selected={(Platform.OS !== "web" && isMarked) || undefined}
            onPress={press}
            onKeyDown={NEEDS_SPACE_KEY.includes(role) ? onKeyDown : undefined}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: "center" },
    pressed: { opacity: 0.6 }
});

export default Touchable;

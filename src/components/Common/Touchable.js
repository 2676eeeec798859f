import { Platform, Pressable, StyleSheet } from "react-native";

import { sizes } from "@/utils/theme";

const NEEDS_SPACE_KEY = ["switch", "radio", "tab"];

/**
 * Anything that can be tapped: thumb-sized, and dimmed while it is pressed. `repeats`
 * marks one that is meant to be tapped again at once, such as a stepper's button.
 */
const Touchable = ({ role = "button", repeats, style, onPress, ...props }) => {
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
            onPress={onPress}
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

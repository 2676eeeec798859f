import { StyleSheet } from "react-native";

import { colors } from "@/utils/theme";

import Label from "./Label";
import Touchable from "./Touchable";

const Button = ({ title, isQuiet = false, disabled, style, ...props }) => {
    const isSolid = !isQuiet && !disabled;
    return (
        <Touchable
            disabled={disabled}
            style={[styles.button, isSolid && styles.solid, style]}
            {...props}
        >
            <Label kind="strong" style={[styles.title, isSolid && styles.ink]}>
                {title}
            </Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        paddingHorizontal: 20,
        paddingVertical: 12,
        borderRadius: 24,
        borderWidth: 1,
        borderColor: colors.track,
        backgroundColor: colors.glass,
        flexShrink: 0,
        maxWidth: "100%"
    },
    solid: { backgroundColor: colors.text },
    title: { textAlign: "center" },
    ink: { color: colors.ink }
});

export default Button;

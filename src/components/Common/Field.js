import { StyleSheet, TextInput, View } from "react-native";

import { colors, fonts, textSize } from "@/utils/theme";

import Label from "./Label";
import Problem from "./Problem";
import layout from "./layout";

const Field = ({ label, problem, ...props }) => (
    <View style={layout.stack}>
        <Label kind="strong">{label}</Label>
        <TextInput
            aria-label={label}
            aria-invalid={Boolean(problem)}
            autoCorrect={false}
            autoComplete="off"
            keyboardAppearance="dark"
            selectionColor={colors.sun}
            style={[layout.glass, layout.padded, styles.input]}
            {...props}
        />
        {problem && <Problem>{problem}</Problem>}
    </View>
);

const styles = StyleSheet.create({
    input: {
        minHeight: 48,
        borderWidth: 1,
        borderColor: colors.outline,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: textSize(16)
    }
});

export default Field;

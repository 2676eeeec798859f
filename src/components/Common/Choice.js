import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/utils/theme";

import Label from "./Label";
import Touchable from "./Touchable";
import layout from "./layout";

/** One of a few `options`, each `{ value, title }` and its own props, as a row of pills. */
const Choice = ({ label, options, chosen, onChoose, minWidth = sizes.touch }) => (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(({ value, title, ...props }) => (
            <Touchable
                key={value}
                role="radio"
                aria-checked={value === chosen}
                onPress={() => onChoose(value)}
                style={[
                    styles.pill,
                    { minWidth },
                    value === chosen && styles.chosen,
                    props.disabled && layout.faded
                ]}
                {...props}
            >
                <Label
                    kind="control"
                    style={[layout.centred, value === chosen && styles.ink]}
                >
                    {title}
                </Label>
            </Touchable>
        ))}
    </View>
);

const styles = StyleSheet.create({
    pill: {
        flexGrow: 1,
        maxWidth: "100%",
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: 22,
        backgroundColor: colors.glass
    },
    chosen: { backgroundColor: colors.text },
    ink: { color: colors.ink }
});

export default Choice;

import { StyleSheet, View } from "react-native";

import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { colors } from "@/utils/theme";

import IconButton from "./IconButton";
import Label from "./Label";
import layout from "./layout";

// Fixed, so that the buttons stay under the finger while the value changes.
const VALUE_WIDTH = 92;

/** A value between a minus and a plus button. `less` and `more` are those buttons' props. */
const Stepper = ({ title, detail, value, less, more }) => {
    const isCramped = useIsCramped(340);
    const width = VALUE_WIDTH * useTextScale();
    const note = detail ? <Label kind="note">{detail}</Label> : null;
    return (
        <View
            role="group"
            aria-label={title}
            style={[layout.glass, styles.stepper, !isCramped && styles.abreast]}
        >
            <View style={[styles.title, !isCramped && layout.fill]}>
                <Label>{title}</Label>
                {!isCramped && note}
            </View>
            <View style={styles.abreast}>
                <IconButton repeats icon="minus" style={styles.button} {...less} />
                <Label
                    kind="strong"
                    role="status"
                    style={[layout.centred, isCramped ? layout.fill : { width }]}
                >
                    {value}
                </Label>
                <IconButton repeats icon="plus" style={styles.button} {...more} />
            </View>
            {isCramped && note && <View style={styles.below}>{note}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    stepper: { padding: 6, gap: 4 },
    abreast: { flexDirection: "row", alignItems: "center" },
    title: { paddingLeft: 8 },
    below: { alignItems: "center" },
    button: { borderRadius: 14, backgroundColor: colors.track }
});

export default Stepper;

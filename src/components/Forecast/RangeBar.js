import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { colors } from "@/utils/theme";

const colorOf = (celsius) => {
    if (celsius < 12) return colors.cold;
    if (celsius < 20) return colors.mild;
    return celsius < 30 ? colors.sun : colors.hot;
};

/** A day's span on the week's `scale`. */
const RangeBar = ({ row: { minC, maxC }, words: { wholeDegrees }, scale }) => {
    // By the figures beside it, so that two days that read alike also look alike.
    const between = (from, to) => ({ flexGrow: wholeDegrees(to) - wholeDegrees(from) });
    return (
        <View style={styles.track}>
            <View style={between(scale.minC, minC)} />
            <LinearGradient
                testID="day-span"
                colors={[colorOf(minC), colorOf(maxC)]}
                start={[0, 0.5]}
                end={[1, 0.5]}
                style={[styles.span, between(minC, maxC)]}
            />
            <View style={between(maxC, scale.maxC)} />
        </View>
    );
};

const THICKNESS = 6;

const styles = StyleSheet.create({
    track: {
        flex: 1,
        flexDirection: "row",
        minWidth: 24,
        height: THICKNESS,
        borderRadius: THICKNESS,
        backgroundColor: colors.track
    },
    span: { minWidth: THICKNESS, borderRadius: THICKNESS }
});

export default RangeBar;

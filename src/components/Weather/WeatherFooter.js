import { memo } from "react";
import { StyleSheet, View } from "react-native";

import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { sizes } from "@/utils/theme";

import SourceCredit from "./SourceCredit";
import Updated from "./Updated";

// Short of room, the credit wraps first, down to the width of the provider's name.
const CREDIT_WIDTH = 96;

const WeatherFooter = () => {
    const isCramped = useIsCramped();
    const minWidth = CREDIT_WIDTH * useTextScale();
    return (
        <View style={[styles.line, isCramped && styles.wrapped]}>
            <SourceCredit style={[styles.target, styles.credit, { minWidth }]} />
            <Updated style={styles.target} />
        </View>
    );
};

// Its two targets reach a little over the page. Any further, and they would take its taps.
const REACH = 8;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: sizes.gap,
        marginTop: -REACH,
        paddingHorizontal: sizes.gutter,
        pointerEvents: "box-none"
    },
    wrapped: { flexWrap: "wrap" },
    target: {
        flexShrink: 1,
        minHeight: sizes.touch,
        paddingTop: REACH,
        justifyContent: "center"
    },
    credit: { flexShrink: 10000 }
});

export default memo(WeatherFooter);

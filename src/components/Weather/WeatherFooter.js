import { memo } from "react";
import { StyleSheet, View } from "react-native";

import useIsCramped from "@/hooks/useIsCramped";
import { sizes } from "@/utils/theme";

import SourceCredit from "./SourceCredit";
import Updated from "./Updated";

const WeatherFooter = () => {
    const isCramped = useIsCramped();
    return (
        <View style={[styles.line, isCramped && styles.wrapped]}>
            <SourceCredit style={[styles.target, !isCramped && styles.credit]} />
            <Updated style={styles.target} />
        </View>
    );
};

// The line is slim, so its two targets reach up over what is above to be thumb-sized.
const REACH = 24;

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
        paddingTop: REACH + 3,
        justifyContent: "center"
    },
    credit: { flexShrink: 0, maxWidth: "52%" }
});

export default memo(WeatherFooter);

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AdSlot from "@/services/AdSlot";
import { sizes } from "@/utils/theme";

import Attribution from "./Attribution";
import Updated from "./Updated";

const WeatherFooter = () => (
    <>
        <AdSlot />
        <View style={styles.line}>
            <Attribution style={styles.target} />
            <Updated style={styles.target} />
        </View>
    </>
);

// The line is slim, so its two targets reach up over what is above to be thumb-sized.
const REACH = 18;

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
    target: {
        flexShrink: 1,
        minHeight: sizes.touch,
        paddingTop: REACH,
        justifyContent: "center"
    }
});

export default memo(WeatherFooter);

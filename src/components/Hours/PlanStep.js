import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import { colors } from "@/utils/theme";

const PlanStep = ({ kind, time, timeWidth, drawing, text, figure, isCramped }) => {
    const dimmed = kind === "outside" && styles.dimmed;
    return (
        <View
            accessible
            testID="plan-step"
            style={isCramped ? styles.wrapped : layout.row}
        >
            <Label kind="control" style={[styles.fixed, { minWidth: timeWidth }, dimmed]}>
                {time}
            </Label>
            <Garment id={drawing} size={24} />
            <Label
                kind="step"
                testID={`step-${kind}`}
                style={[isCramped ? styles.ownLine : layout.fill, dimmed]}
            >
                {text}
            </Label>
            <Label kind="note" style={[styles.fixed, dimmed]}>
                {figure}
            </Label>
        </View>
    );
};

const styles = StyleSheet.create({
    wrapped: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: 8,
        marginTop: 6
    },
    fixed: { flexShrink: 0 },
    ownLine: { width: "100%" },
    dimmed: { color: colors.dimmed }
});

export default memo(PlanStep);

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Drawing from "@/components/Garment/Drawing";
import { colors } from "@/utils/theme";

const DOT = 2.5;

const Curve = ({ drops, sizes: { cellWidth, curveTop, rise } }) => {
    const points = drops.map(
        (drop, index) => `${(index + 0.5) * cellWidth} ${drop + DOT}`
    );
    const stroked = { fill: "none", stroke: colors.sun };
    const layers = [
        { ...stroked, d: `M${points.join("L")}`, strokeWidth: 2 },
        {
            ...stroked,
            d: points.map((point) => `M${point}h0.01`).join(""),
            strokeWidth: 2 * DOT
        }
    ];
    const [width, height] = [drops.length * cellWidth, rise + 2 * DOT];
    return (
        <View style={[styles.curve, { top: curveTop - DOT }]}>
            <Drawing
                layers={layers}
                width={width}
                height={height}
                viewBox={`0 0 ${width} ${height}`}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    curve: { position: "absolute", left: 0, pointerEvents: "none" }
});

export default memo(Curve);

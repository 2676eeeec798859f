import { StyleSheet, View } from "react-native";

import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import { useWording } from "@/hooks/useWording";
import { spokenTemperatures } from "@/i18n/weekWords";
import { colors } from "@/utils/theme";

import RangeBar from "./RangeBar";

/** A day's low and high around their bar. `figure` is the style that sizes each. */
const DayRange = ({ row, scale, figure, style }) => {
    const words = useWording();
    return (
        <Fact label={spokenTemperatures(words, row)} style={style}>
            <View style={styles.range}>
                <Label testID="day-min" style={[styles.min, figure]}>
                    {words.temp(row.minC)}
                </Label>
                {row.minC !== null && (
                    <RangeBar minC={row.minC} maxC={row.maxC} scale={scale} />
                )}
                <Label kind="strong" testID="day-max" style={[styles.max, figure]}>
                    {words.temp(row.maxC)}
                </Label>
            </View>
            {row.feelsDifferent && (
                <Label kind="fine" style={layout.centred}>
                    {words.t("header.feels", {
                        range: words.range(row.feelsMinC, row.feelsMaxC)
                    })}
                </Label>
            )}
        </Fact>
    );
};

const styles = StyleSheet.create({
    range: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: 6
    },
    min: { flexShrink: 0, textAlign: "right", color: colors.muted },
    max: { flexShrink: 0 }
});

export default DayRange;

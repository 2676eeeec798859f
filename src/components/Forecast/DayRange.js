import { StyleSheet } from "react-native";

import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import { spokenTemperatures } from "@/i18n/weekWords";
import { colors } from "@/utils/theme";

import RangeBar from "./RangeBar";

/** A day's low and high around their bar. `figure` is the style that sizes each. */
const DayRange = ({ row, words, scale, figure, style }) => {
    const isKnown = row.minC !== null;
    return (
        <Fact
            label={isKnown ? spokenTemperatures(words, row) : undefined}
            aria-hidden={!isKnown}
            style={[styles.range, style]}
        >
            <Label testID="day-min" style={[styles.min, figure]}>
                {words.temp(row.minC)}
            </Label>
            {isKnown && <RangeBar row={row} words={words} scale={scale} />}
            <Label kind="strong" testID="day-max" style={[styles.max, figure]}>
                {words.temp(row.maxC)}
            </Label>
        </Fact>
    );
};

const styles = StyleSheet.create({
    range: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: 5
    },
    min: { flexShrink: 0, textAlign: "right", color: colors.muted },
    max: { flexShrink: 0, textAlign: "right" }
});

export default DayRange;

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import Garment from "@/components/Garment/Garment";
import { hourLabel, spokenHour } from "@/i18n/hourWords";
import { colors, fonts } from "@/utils/theme";

const DRAWING = 22;

const HourCell = ({ cell, words, sizes, drop, isChosen, onChoose }) => {
    const { hour, drawings } = cell;
    return (
        <Touchable
            testID="hour"
            aria-label={spokenHour(words, cell)}
            aria-pressed={isChosen}
            onPress={() => onChoose(hour.at)}
            style={[
                styles.cell,
                { width: sizes.cellWidth },
                cell.startsDay && styles.newDay,
                isChosen && styles.chosen
            ]}
        >
            <Label
                kind="note"
                style={[
                    styles.time,
                    { height: sizes.labelHeight },
                    cell.startsDay && styles.dayName
                ]}
            >
                {hourLabel(words, cell)}
            </Label>
            <Label
                kind="strong"
                style={{ marginTop: drop, height: sizes.tempHeight + sizes.rise - drop }}
            >
                {words.temp(hour.tempC)}
            </Label>
            <View style={styles.drawings}>
                {drawings.map((id, index) => (
                    <Garment
                        key={index}
                        id={id}
                        size={drawings.length > 2 ? DRAWING * 0.75 : DRAWING}
                    />
                ))}
            </View>
            <Label kind="small" style={cell.isWet && styles.wet}>
                {words.percent(hour.precipProb)}
            </Label>
            <Label kind="fine">{words.uvIndex(cell.uv)}</Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    cell: {
        alignItems: "center",
        justifyContent: "flex-start",
        paddingBottom: 8,
        borderRadius: 14
    },
    chosen: {
        backgroundColor: colors.glass,
        boxShadow: `inset 0 0 0 1.5px ${colors.text}`
    },
    newDay: { borderRadius: 0, boxShadow: `-1px 0 0 ${colors.outline}` },
    time: { paddingTop: 8, color: colors.text },
    dayName: { color: colors.sun, fontFamily: fonts.medium },
    drawings: {
        flexDirection: "row",
        alignItems: "center",
        height: DRAWING + 6,
        paddingTop: 3
    },
    wet: { color: colors.wet }
});

export default memo(HourCell);

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import SkyIcon from "@/components/Sky/SkyIcon";
import { hourLabel, spokenHour } from "@/i18n/hourWords";
import { colors, fonts } from "@/utils/theme";

import { SKY_HEIGHT } from "./stripSizes";

const HourCell = ({ cell, words, sizes, drop, isChosen, onChoose }) => {
    const { hour } = cell;
    return (
        <Touchable
            repeats
            testID="hour"
            aria-label={spokenHour(words, cell)}
            aria-pressed={isChosen}
            onPress={() => onChoose({ at: hour.at })}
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
            <View style={styles.sky}>
                <SkyIcon sky={cell.sky} size={17} />
            </View>
            <Label
                kind="control"
                style={{ marginTop: drop, height: sizes.tempHeight + sizes.rise - drop }}
            >
                {words.temp(hour.tempC)}
            </Label>
            <Label
                kind="small"
                style={[styles.chance, cell.isWet ? styles.wet : styles.quiet]}
            >
                {words.percent(hour.precipProb)}
            </Label>
            <Label kind="small" style={cell.isSunny ? styles.sunny : styles.quiet}>
                {words.uvIndex(cell.uv)}
            </Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    cell: {
        alignItems: "center",
        justifyContent: "flex-start",
        paddingBottom: 8,
        borderRadius: 16
    },
    chosen: {
        backgroundColor: colors.glass,
        boxShadow: `inset 0 0 0 2px ${colors.sun}`
    },
    newDay: { borderRadius: 0, boxShadow: `-1px 0 0 ${colors.outline}` },
    time: { paddingTop: 8, color: colors.text },
    dayName: { color: colors.sun, fontFamily: fonts.medium },
    sky: { height: SKY_HEIGHT, justifyContent: "center" },
    chance: { marginTop: 7 },
    wet: { color: colors.wet },
    sunny: { color: colors.sun },
    quiet: { color: colors.dimmed, fontFamily: fonts.regular }
});

export default memo(HourCell);

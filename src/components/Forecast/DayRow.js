import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { carriedFor } from "@/advice/accessories";
import { mainItem } from "@/advice/wardrobe";
import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import OutfitLine from "@/components/Outfit/OutfitLine";
import SkyIcon from "@/components/Sky/SkyIcon";
import { rowNote, spokenSky } from "@/i18n/weekWords";
import { capitalize } from "@/i18n/wording";
import { colors } from "@/utils/theme";

import DayRange from "./DayRange";

/** Named by its contents, so that voice control knows it by the words that it shows. */
const DayRow = ({ row, words, scale, textScale, isCramped }) => {
    const { date, day, outfit } = row;
    const note = rowNote(words, row);
    return (
        <Touchable
            testID="day-row"
            onPress={() => router.push(`/day/${date}`)}
            style={[layout.glass, styles.row]}
        >
            <View style={[styles.head, isCramped && layout.wrap]}>
                <Label kind="strong" style={isCramped ? styles.ownLine : layout.fill}>
                    {capitalize(words.dayName(date, day.outlook.today))}{" "}
                    <Label kind="note">{words.date(date, "dayMonth")}</Label>
                </Label>
                {row.minC !== null && (
                    <Fact
                        label={spokenSky(words, row)}
                        style={[styles.sky, { minWidth: 52 * textScale }]}
                    >
                        <SkyIcon sky={row.sky} size={18} />
                        <Label kind="note" style={row.isWet && styles.wet}>
                            {words.percent(row.precipProb)}
                        </Label>
                    </Fact>
                )}
                {/* Equal widths keep the five bars on one scale. */}
                <DayRange
                    row={row}
                    words={words}
                    scale={scale}
                    figure={{ width: scale.figureWidth * textScale }}
                    style={isCramped ? styles.ownLine : styles.range}
                />
            </View>
            {outfit ? (
                <OutfitLine
                    hasTestIds
                    named={[mainItem(outfit), ...carriedFor(outfit, "wet", "underfoot")]}
                    {...{ outfit, words, textScale }}
                />
            ) : (
                <Label kind="note">{words.t("forecast.noForecast")}</Label>
            )}
            {note !== "" && (
                <Label kind="note" testID="day-note">
                    {note}
                </Label>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: { gap: 1, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 6 },
    head: { flexDirection: "row", alignItems: "center", gap: 4 },
    sky: { flexDirection: "row", alignItems: "center", gap: 4 },
    wet: { color: colors.wet },
    range: { width: "39%" },
    ownLine: { width: "100%" }
});

export default DayRow;

import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { itemsOf } from "@/advice/wardrobe";
import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import Drawings from "@/components/Outfit/Drawings";
import ItemList from "@/components/Outfit/ItemList";
import SkyIcon from "@/components/Sky/SkyIcon";
import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { spokenSky } from "@/i18n/weekWords";
import { capitalize } from "@/i18n/wording";
import { colors } from "@/utils/theme";

import DayRange from "./DayRange";

/** Named by its contents, so that voice control knows it by the words that it shows. */
const DayRow = ({ row, today, scale }) => {
    const words = useWording();
    const isCramped = useIsCramped();
    // Equal widths keep the five bars on one scale.
    const figure = { width: 32 * useTextScale() };
    const ids = row.outfit && itemsOf(row.outfit);

    return (
        <Touchable
            testID="day-row"
            onPress={() => router.push(`/day/${row.date}`)}
            style={[layout.glass, styles.row]}
        >
            <View style={[layout.row, isCramped && layout.wrap]}>
                <View style={isCramped ? layout.fill : styles.day}>
                    <Label kind="strong">
                        {capitalize(words.dayName(row.date, today))}
                    </Label>
                    <Label kind="note">{words.date(row.date, "dayMonth")}</Label>
                </View>
                {row.minC !== null && (
                    <Fact label={spokenSky(words, row)} style={[styles.sky, figure]}>
                        <SkyIcon sky={row.sky} size={22} />
                        <Label
                            kind="fine"
                            style={row.precipType !== "none" && styles.wet}
                        >
                            {words.percent(row.precipProb)}
                        </Label>
                    </Fact>
                )}
                <DayRange
                    row={row}
                    scale={scale}
                    figure={figure}
                    style={isCramped ? styles.ownLine : layout.fill}
                />
            </View>
            {ids ? (
                <View style={layout.wrap}>
                    <Drawings ids={ids} size={ids.length > 6 ? 28 : 33} />
                    <Label
                        kind="note"
                        style={[styles.items, { minWidth: figure.width * 4 }]}
                    >
                        <ItemList ids={ids} opensSentence />
                    </Label>
                </View>
            ) : (
                <Label kind="note">{words.t("forecast.noForecast")}</Label>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
    day: { width: "31%" },
    sky: { alignItems: "center", gap: 1 },
    wet: { color: colors.wet },
    ownLine: { width: "100%" },
    items: { flex: 1 }
});

export default DayRow;

import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { itemsOf } from "@/advice/wardrobe";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import Drawings from "@/components/Outfit/Drawings";
import ItemList from "@/components/Outfit/ItemList";
import SkyIcon from "@/components/Sky/SkyIcon";
import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { spokenRow } from "@/i18n/weekWords";
import { capitalize } from "@/i18n/wording";
import { colors } from "@/utils/theme";

import RangeBar from "./RangeBar";

const DayRow = ({ row, today, scale }) => {
    const words = useWording();
    const isCramped = useIsCramped();
    // Equal widths keep the five bars on one scale.
    const figure = { width: 32 * useTextScale() };
    const ids = row.outfit && itemsOf(row.outfit);
    const hasHours = row.minC !== null;

    return (
        <Touchable
            testID="day-row"
            aria-label={spokenRow(words, row, today)}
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
                <View style={[styles.sky, figure]}>
                    {hasHours && <SkyIcon sky={row.sky} size={22} />}
                    {hasHours && (
                        <Label
                            kind="fine"
                            style={row.precipType !== "none" && styles.wet}
                        >
                            {words.percent(row.precipProb)}
                        </Label>
                    )}
                </View>
                <View style={isCramped ? styles.ownLine : layout.fill}>
                    <View style={styles.range}>
                        <Label testID="day-min" style={[styles.min, figure]}>
                            {words.temp(row.minC)}
                        </Label>
                        {hasHours && (
                            <RangeBar minC={row.minC} maxC={row.maxC} scale={scale} />
                        )}
                        <Label
                            kind="strong"
                            testID="day-max"
                            style={[styles.max, figure]}
                        >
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
                </View>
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
                <Label kind="note">{words.t("weather.noForecast")}</Label>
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
    range: { flexDirection: "row", alignItems: "center", gap: 6 },
    min: { flexShrink: 0, textAlign: "right", color: colors.muted },
    max: { flexShrink: 0 },
    items: { flex: 1 }
});

export default DayRow;

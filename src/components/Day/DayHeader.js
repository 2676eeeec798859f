import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { headerOfDay, headerOfNow } from "@/advice/dayOverview";
import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import SkyIcon from "@/components/Sky/SkyIcon";
import useIsCramped from "@/hooks/useIsCramped";
import { useWording } from "@/hooks/useWording";
import { headerLines } from "@/i18n/headerWords";

import UvBadge from "./UvBadge";

const DayHeader = ({ outlook, date, isNow }) => {
    const words = useWording();
    const isCramped = useIsCramped(360);
    const header = isNow ? headerOfNow(outlook) : headerOfDay(outlook, date);
    const lines = headerLines(words, header, isNow);

    const feels = (
        <View style={isCramped ? styles.ownLine : styles.between}>
            <Fact label={lines.spokenFeels}>
                <Label kind="strong" testID="feels-like">
                    {lines.feels}
                </Label>
            </Fact>
            {lines.comparison && <Label kind="note">{lines.comparison}</Label>}
        </View>
    );
    return (
        <View style={[styles.header, isCramped && styles.wraps]}>
            <Fact label={lines.spokenTemperature}>
                <Label kind="hero" testID="temperature" maxFontSizeMultiplier={1.4}>
                    {words.temp(header.tempC)}
                </Label>
            </Fact>
            {!isCramped && feels}
            <View style={styles.sky}>
                <Fact label={words.t(`sky.${header.sky.condition}`)}>
                    <SkyIcon sky={header.sky} size={36} />
                </Fact>
                <UvBadge uv={header.uv} />
            </View>
            {isCramped && feels}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: 10
    },
    wraps: { flexWrap: "wrap" },
    between: { flex: 1, gap: 1, paddingLeft: 4 },
    ownLine: { width: "100%", gap: 1 },
    sky: { alignItems: "flex-end", gap: 4, maxWidth: "100%" }
});

export default memo(DayHeader);

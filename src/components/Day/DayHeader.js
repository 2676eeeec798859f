import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { headerOfDay, headerOfNow } from "@/advice/dayOverview";
import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import SkyIcon from "@/components/Sky/SkyIcon";
import useIsCramped from "@/hooks/useIsCramped";
import { useWording } from "@/hooks/useWording";
import { headerLines } from "@/i18n/headerWords";

import UvBadge from "./UvBadge";

const DayHeader = ({ day, followsNow }) => {
    const words = useWording();
    const isCramped = useIsCramped();
    if (!day.hours.length) return null;
    const header = (followsNow ? headerOfNow : headerOfDay)(day);
    const { caption, spoken, ...lines } = headerLines(words, header);

    return (
        <View style={!isCramped && styles.header}>
            <Fact label={words.series([caption, spoken.temperature])}>
                {caption && (
                    <Label kind="note" style={styles.caption}>
                        {caption}
                    </Label>
                )}
                <Label kind="hero" testID="temperature" maxFontSizeMultiplier={1.4}>
                    {lines.temperature}
                </Label>
            </Fact>
            <View style={!isCramped && layout.fill}>
                <View style={styles.line}>
                    <View style={layout.fill}>
                        <Fact label={spoken.feels}>
                            <Label kind="strong" testID="feels-like">
                                {lines.feels}
                            </Label>
                        </Fact>
                        <Fact label={spoken.range}>
                            <Label kind="note">{lines.range}</Label>
                        </Fact>
                    </View>
                    <Fact label={words.t(`sky.${header.sky.condition}`)}>
                        <SkyIcon sky={header.sky} size={32} />
                    </Fact>
                </View>
                <View style={isCramped ? styles.stacked : styles.line}>
                    <Label kind="note" style={!isCramped && layout.fill}>
                        {lines.comparison}
                    </Label>
                    <UvBadge uv={header.uv} />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        columnGap: 14,
        marginBottom: -4
    },
    caption: { marginLeft: 3, marginBottom: -4 },
    line: { flexDirection: "row", alignItems: "flex-start", columnGap: 6 },
    stacked: { alignItems: "flex-start", gap: 4 }
});

// It shows no clothes, so a swap or a change of sensitivity leaves it as it is.
const inputsOf = ({ day: { outlook, date, wearer } }) => [
    outlook,
    date,
    wearer.leaveHour,
    wearer.homeHour
];

export default memo(DayHeader, (last, next) =>
    shallowEqual(inputsOf(last), inputsOf(next))
);

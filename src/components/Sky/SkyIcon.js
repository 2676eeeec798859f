import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import { colors } from "@/utils/theme";

const GLYPHS = {
    cloudy: "cloud",
    rain: "cloud-rain",
    snow: "cloud-snow",
    mix: "cloud-drizzle",
    thunder: "cloud-lightning",
    unknown: "thermometer"
};

const SkyIcon = ({ sky: { condition, isDay }, size }) => {
    const light = isDay ? { name: "sun", color: colors.sun } : { name: "moon" };
    if (condition === "clear") return <Icon {...light} size={size} />;
    // The family has no glyph for fog, or for a partly cloudy sky.
    if (condition === "fog") {
        const bank = {
            width: size * 0.8,
            height: size / 13,
            backgroundColor: colors.text
        };
        return (
            <View style={{ alignItems: "center", gap: size / 12 }}>
                <Icon name="cloud" size={size * 0.75} />
                <View style={[bank, { marginTop: -size / 10 }]} />
                <View style={[bank, { width: size * 0.5 }]} />
            </View>
        );
    }
    if (condition !== "partlyCloudy")
        return <Icon name={GLYPHS[condition]} size={size} />;
    return (
        <View style={{ paddingTop: size * 0.2, paddingRight: size * 0.25 }}>
            <View style={styles.corner}>
                <Icon {...light} size={size * 0.5} />
            </View>
            <Icon name="cloud" size={size * 0.8} />
        </View>
    );
};

const styles = StyleSheet.create({
    corner: { position: "absolute", top: 0, right: 0 }
});

export default SkyIcon;

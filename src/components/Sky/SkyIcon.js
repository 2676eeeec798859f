import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import { colors } from "@/utils/theme";

const GLYPHS = {
    cloudy: "cloud",
    fog: "align-center",
    rain: "cloud-rain",
    snow: "cloud-snow",
    mix: "cloud-drizzle",
    thunder: "cloud-lightning",
    unknown: "thermometer"
};

const SkyIcon = ({ sky: { condition, isDay }, size }) => {
    const light = isDay ? { name: "sun", color: colors.sun } : { name: "moon" };
    if (condition === "clear") return <Icon {...light} size={size} />;
    if (condition !== "partlyCloudy")
        return <Icon name={GLYPHS[condition]} size={size} />;
    // The family has no partly cloudy glyph.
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

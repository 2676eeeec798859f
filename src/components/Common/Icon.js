import Feather from "@expo/vector-icons/Feather";
import { StyleSheet, Text } from "react-native";

import { colors } from "@/utils/theme";

// The font is loaded with the app's own, so the library's loader need not run per icon.
const Icon = ({ name, size = 20, color = colors.text }) => (
    <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.icon, { minWidth: size, fontSize: size, color }]}
    >
        {String.fromCodePoint(Feather.glyphMap[name])}
    </Text>
);

const styles = StyleSheet.create({
    icon: { fontFamily: Feather.getFontFamily(), userSelect: "none" }
});

export default Icon;

import { StyleSheet, Text, View } from "react-native";

import { colors, fonts, textSize } from "@/utils/theme";

/** The local version: the room that a banner takes, with no ad network behind it. */
const AdSlot = ({ label }) => (
    <View testID="ad" style={styles.slot}>
        <Text style={styles.label}>{label}</Text>
    </View>
);

const styles = StyleSheet.create({
    slot: {
        minHeight: 50,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 12,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.track
    },
    label: { color: colors.muted, fontFamily: fonts.regular, fontSize: textSize(13) }
});

export default AdSlot;

import { StyleSheet } from "react-native";

import Label from "@/components/Common/Label";
import { useWording } from "@/hooks/useWording";
import { colors, uvColors } from "@/utils/theme";

const UvBadge = ({ uv }) => (
    <Label
        kind="small"
        testID="uv-badge"
        style={[styles.badge, { backgroundColor: uvColors[uv.band] }]}
    >
        {useWording().uvBadge(uv)}
    </Label>
);

const styles = StyleSheet.create({
    badge: {
        flexShrink: 0,
        maxWidth: "100%",
        marginTop: 3,
        paddingHorizontal: 9,
        paddingVertical: 4,
        borderRadius: 12,
        overflow: "hidden",
        color: colors.ink
    }
});

export default UvBadge;

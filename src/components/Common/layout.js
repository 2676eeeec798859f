import { StyleSheet } from "react-native";

import { colors, sizes } from "@/utils/theme";

const row = { flexDirection: "row", alignItems: "center", gap: sizes.gap };

/** The few arrangements that most components need. */
export default StyleSheet.create({
    fill: { flex: 1 },
    row,
    spread: { ...row, justifyContent: "space-between" },
    wrap: { ...row, flexWrap: "wrap" },
    stack: { gap: sizes.gap },
    centred: { textAlign: "center" },
    faded: { opacity: 0.4 },
    glass: { backgroundColor: colors.glass, borderRadius: sizes.radius },
    padded: { paddingHorizontal: 14, paddingVertical: 10 },
    column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
    page: {
        flexGrow: 1,
        paddingHorizontal: sizes.gutter,
        paddingBottom: sizes.gutter,
        gap: sizes.gap
    }
});

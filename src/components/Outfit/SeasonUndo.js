import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import useAnnouncement from "@/hooks/useAnnouncement";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

/** Stands where a banner was turned off, at its `height`, so that nothing moves. */
const SeasonUndo = ({ season, height, onUndo }) => {
    const t = useT();
    useAnnouncement(t("season.isOff"));
    return (
        <View style={[layout.spread, styles.row, { minHeight: height }]}>
            <Label kind="note" role="alert">
                {t("season.isOff")}
            </Label>
            <Touchable
                testID="undo"
                aria-label={`${t("season.undo")}: ${t(`season.banner.${season.id}`)}`}
                onPress={() => onUndo(season)}
            >
                <Label kind="control" style={styles.action}>
                    {t("season.undo")}
                </Label>
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: 14 },
    action: { color: colors.sun }
});

export default SeasonUndo;

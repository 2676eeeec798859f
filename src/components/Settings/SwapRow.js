import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import useIsCramped from "@/hooks/useIsCramped";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

/** An item, what is worn in its place, and the way to have the item back. */
const SwapRow = ({ id, choice, onUndo }) => {
    const t = useT();
    const isCramped = useIsCramped();
    const item = t(`item.${id}`);
    const isHidden = choice === "none";
    return (
        <View
            testID="own-item"
            style={[layout.glass, styles.row, !isCramped && layout.row]}
        >
            {!isCramped && <Garment id={isHidden ? id : choice} size={36} />}
            <View accessible style={!isCramped && layout.fill}>
                <Label>{item}</Label>
                <Label kind="note">
                    {isHidden
                        ? t("settings.swaps.hidden")
                        : t("settings.swaps.instead", { item: t(`item.${choice}`) })}
                </Label>
            </View>
            <Touchable
                aria-label={t("settings.swaps.undoNamed", { item })}
                onPress={onUndo}
            >
                <Label kind="control" style={styles.undo}>
                    {t("settings.swaps.undo")}
                </Label>
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: 14, paddingVertical: 6 },
    undo: { color: colors.sun, textAlign: "right" }
});

export default SwapRow;

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

import Tile from "./Tile";

/** `id` is null for an empty outer slot, and `original` is the item that it was swapped for. */
const GarmentCard = ({ slot, id, original = id, isRow, onOpen }) => {
    const t = useT();
    return (
        <Tile
            testID={id ? `item-${id}` : undefined}
            drawing={id ?? "none"}
            title={slot && t(`slot.${slot}`)}
            name={t(id ? `item.${id}` : "slot.noOuter")}
            isRow={isRow}
            accessibilityHint={onOpen && t("sheet.hint")}
            onPress={onOpen && (() => onOpen({ id: original }))}
        >
            {onOpen && (
                <View style={styles.corner}>
                    <Icon name="chevron-down" size={14} color={colors.muted} />
                </View>
            )}
        </Tile>
    );
};

const styles = StyleSheet.create({
    corner: { position: "absolute", top: 8, right: 8 }
});

export default memo(GarmentCard);

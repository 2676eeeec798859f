import { memo } from "react";
import { StyleSheet } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import Garment from "@/components/Garment/Garment";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

/** One accessory, which opens its sheet. Without `isNamed`, it is only the drawing. */
const Accessory = ({ id, original, isNamed, onOpen }) => {
    const t = useT();
    return (
        <Touchable
            testID={`item-${id}`}
            aria-label={t(`item.${id}`)}
            accessibilityHint={t("sheet.hint")}
            onPress={() => onOpen({ id: original })}
            style={styles.accessory}
        >
            <Garment id={id} size={30} />
            {isNamed && (
                <Label kind="control" style={styles.name}>
                    {t(`item.${id}`)}
                </Label>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    // Thumb-sized, on a line that is slimmer.
    accessory: {
        marginVertical: -3,
        flexDirection: "row",
        alignItems: "center",
        gap: 3,
        maxWidth: "100%"
    },
    name: {
        textDecorationLine: "underline",
        textDecorationStyle: "dotted",
        textDecorationColor: colors.outline
    }
});

export default memo(Accessory);

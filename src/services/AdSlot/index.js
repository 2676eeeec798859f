import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import useIsPremium from "@/hooks/useIsPremium";
import { useT } from "@/hooks/useWording";
import { colors, sizes } from "@/utils/theme";

/** The local version: the room that a banner takes, with no ad network behind it. */
const AdSlot = () => {
    const t = useT();
    if (useIsPremium()) return null;
    return (
        <View testID="ad" style={styles.slot}>
            <Label kind="fine">{t("premium.ad")}</Label>
        </View>
    );
};

const styles = StyleSheet.create({
    slot: {
        minHeight: 44,
        marginTop: 6,
        marginHorizontal: sizes.gutter,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 10,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.track
    }
});

export default AdSlot;

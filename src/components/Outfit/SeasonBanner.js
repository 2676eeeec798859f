import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import { useT } from "@/hooks/useWording";
import { settingsChanged } from "@/state/settings/slice";
import { colors } from "@/utils/theme";

const SeasonBanner = ({ season: { id, toggle, items } }) => {
    const t = useT();
    const dispatch = useDispatch();
    const name = t(`season.banner.${id}`);
    return (
        <View testID={`season-${id}`} style={[layout.glass, layout.wrap, styles.banner]}>
            <View style={[layout.row, styles.name]}>
                <Garment id={items.at(-1)} size={24} />
                <Label kind="control">{name}</Label>
            </View>
            <Touchable
                aria-label={`${t("season.turnOff")}: ${name}`}
                onPress={() => dispatch(settingsChanged({ [toggle]: false }))}
                style={styles.turnOff}
            >
                <Label kind="control" style={styles.action}>
                    {t("season.turnOff")}
                </Label>
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    banner: { justifyContent: "flex-end", paddingLeft: 14, rowGap: 0 },
    name: { flexGrow: 1, maxWidth: "100%", paddingVertical: 5 },
    // Thumb-sized, on a line that is slimmer.
    turnOff: { marginVertical: -4, paddingHorizontal: 14 },
    action: { color: colors.sun }
});

export default memo(SeasonBanner);

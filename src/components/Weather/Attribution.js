import { Linking, Platform, StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { useT } from "@/hooks/useWording";
import { sourceName } from "@/services/WeatherSource";
import { colors } from "@/utils/theme";

// The data's licence asks for this link wherever the data is shown.
const CREDIT = "https://open-meteo.com/";
const link =
    Platform.OS === "web"
        ? { href: CREDIT, hrefAttrs: { target: "_blank", rel: "noreferrer" } }
        : { onPress: () => Linking.openURL(CREDIT) };

const Attribution = ({ style }) => {
    const t = useT();
    return sourceName() === "sample" ? (
        <View testID="attribution" style={style}>
            <Label kind="small" style={styles.sample}>
                {t("source.sample")}
            </Label>
        </View>
    ) : (
        <Touchable role="link" testID="attribution" style={style} {...link}>
            <Label kind="fine">{t("source.provider")}</Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    sample: { color: colors.sun }
});

export default Attribution;

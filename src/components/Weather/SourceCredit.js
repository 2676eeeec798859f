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

// The name is a text of its own, so that no line breaks at its hyphen.
const BEFORE_NAME = /(?=Open-Meteo)/;

const SourceCredit = ({ style }) => {
    const t = useT();
    return sourceName() === "sample" ? (
        <View testID="attribution" style={style}>
            <Label kind="small" style={styles.sample}>
                {t("source.sample")}
            </Label>
        </View>
    ) : (
        <Touchable role="link" testID="attribution" style={style} {...link}>
            <View style={styles.parts}>
                {t("source.provider")
                    .split(BEFORE_NAME)
                    .map((part) => (
                        <Label key={part} kind="fine">
                            {part}
                        </Label>
                    ))}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    sample: { color: colors.sun },
    parts: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" }
});

export default SourceCredit;

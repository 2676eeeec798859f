import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import OutfitCards from "@/components/Outfit/OutfitCards";
import { useWording } from "@/hooks/useWording";
import { basisText, swingText, tipText } from "@/i18n/adviceWords";
import { colors } from "@/utils/theme";

/** The cards of one outfit and its lines. `onBack` leaves a tapped hour for `first`. */
const ShownOutfit = ({ outfit, swing, first, onBack }) => {
    const words = useWording();
    if (!outfit) {
        return (
            <View testID="outfit" style={[layout.glass, styles.missing]}>
                <Label kind="lead">{words.t("forecast.noForecast")}</Label>
            </View>
        );
    }
    const isHour = outfit.kind === "hour";
    const basis = basisText(words, outfit);
    return (
        <>
            <OutfitCards outfit={outfit} />
            <View aria-live="polite" style={styles.lines}>
                <Label kind="lead" testID="tip">
                    {tipText(words, outfit.tip)}
                </Label>
                {basis !== "" && (
                    <View style={[layout.spread, layout.wrap]}>
                        <Label kind={isHour ? "control" : "note"} testID="basis">
                            {basis}
                        </Label>
                        {isHour && (
                            <Touchable
                                testID="hour-back"
                                onPress={onBack}
                                style={styles.back}
                            >
                                <Label kind="control" style={styles.backTitle}>
                                    {words.t(`forecast.backTo.${first}`)}
                                </Label>
                            </Touchable>
                        )}
                    </View>
                )}
                {swing && !isHour && (
                    <Label kind="note" testID="swing-tip">
                        {swingText(words, swing)}
                    </Label>
                )}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    missing: { minHeight: 190, alignItems: "center", justifyContent: "center" },
    lines: { gap: 3, paddingHorizontal: 2, paddingVertical: 2 },
    back: {
        maxWidth: "100%",
        paddingHorizontal: 14,
        borderRadius: 22,
        backgroundColor: colors.text
    },
    backTitle: { color: colors.ink, textAlign: "center" }
});

export default ShownOutfit;

import { StyleSheet, View } from "react-native";

import { swingOf } from "@/advice/dayOverview";
import { tipOf } from "@/advice/tips";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import Chip from "@/components/Hours/Chip";
import OutfitCards from "@/components/Outfit/OutfitCards";
import { useWording } from "@/hooks/useWording";
import { hourTitle } from "@/i18n/hourWords";
import { basisText } from "@/i18n/outfitWords";
import { swingText, tipText } from "@/i18n/tipWords";

/** One outfit on the screen of `day`. `onBack` leaves a tapped `hour` for the first tab. */
const ShownOutfit = ({ day, outfit, hour, onBack }) => {
    const words = useWording();
    if (!outfit) {
        return (
            <View testID="outfit" style={[layout.glass, styles.missing]}>
                <Label kind="lead">{words.t("forecast.noForecast")}</Label>
            </View>
        );
    }
    const swing = !hour && swingOf(day);
    const basis = basisText(words, outfit);
    return (
        <View style={layout.stack}>
            {hour && (
                <Chip
                    isMarked
                    testID="hour-back"
                    icon="x"
                    title={hourTitle(words, hour, day)}
                    action={words.t(`forecast.backTo.${day.showsNow ? "now" : "day"}`)}
                    onPress={onBack}
                />
            )}
            <View aria-live="polite" style={styles.lines}>
                <Label kind="lead" testID="tip">
                    {tipText(words, tipOf(outfit), day)}
                </Label>
                {swing && (
                    <Label kind="note" testID="swing-tip">
                        {swingText(words, swing)}
                    </Label>
                )}
                {basis && (
                    <Label kind="note" testID="basis">
                        {basis}
                    </Label>
                )}
            </View>
            <OutfitCards day={day} outfit={outfit} />
        </View>
    );
};

const styles = StyleSheet.create({
    missing: { minHeight: 190, alignItems: "center", justifyContent: "center" },
    lines: { gap: 2, paddingHorizontal: 2, paddingVertical: 1 }
});

export default ShownOutfit;

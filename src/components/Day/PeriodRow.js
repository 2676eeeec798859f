import { StyleSheet, View } from "react-native";

import { tipOf } from "@/advice/tips";
import { garmentsOf } from "@/advice/wardrobe";
import Heading from "@/components/Common/Heading";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import OutfitLine from "@/components/Outfit/OutfitLine";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { tipText } from "@/i18n/tipWords";
import { colors } from "@/utils/theme";

const PeriodRow = ({ name, outfit }) => {
    const words = useWording();
    const textScale = useTextScale();
    const dimmed = outfit?.hours.length === 0 && styles.dimmed;
    return (
        <View testID={`period-${name}`} style={[layout.glass, styles.row]}>
            <View style={[layout.spread, styles.head]}>
                <Heading level={2} style={dimmed}>
                    {words.t(`period.${name}`)}
                </Heading>
                <Label kind="note" style={dimmed}>
                    {outfit
                        ? words.t("header.feelsLike", {
                              temp: words.temp(outfit.basis.weather.feelsLikeC)
                          })
                        : words.t("forecast.noForecast")}
                </Label>
            </View>
            {outfit && (
                <>
                    <OutfitLine
                        named={garmentsOf(outfit)}
                        {...{ outfit, words, textScale }}
                    />
                    <Label kind="step" style={dimmed}>
                        {tipText(words, tipOf(outfit), outfit.day)}
                    </Label>
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { gap: 4, paddingHorizontal: 12, paddingVertical: 9 },
    head: { flexWrap: "wrap", rowGap: 0 },
    dimmed: { color: colors.dimmed }
});

export default PeriodRow;

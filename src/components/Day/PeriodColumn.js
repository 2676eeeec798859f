import { StyleSheet, View } from "react-native";

import { itemsOf } from "@/advice/wardrobe";
import Heading from "@/components/Common/Heading";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import Drawings from "@/components/Outfit/Drawings";
import { useWording } from "@/hooks/useWording";
import { tipText } from "@/i18n/adviceWords";
import { colors } from "@/utils/theme";

const PeriodColumn = ({ name, outfit, isAbreast }) => {
    const words = useWording();
    const dimmed = outfit?.tip.kind === "over" && styles.dimmed;
    return (
        <View
            testID={`period-${name}`}
            style={[layout.glass, styles.column, isAbreast && layout.fill]}
        >
            <Heading level={2} kind="control" style={dimmed}>
                {words.t(`period.${name}`)}
            </Heading>
            {outfit ? (
                <>
                    <Label kind="note">
                        {words.t("header.feelsLike", {
                            temp: words.temp(outfit.basis.feelsLikeC)
                        })}
                    </Label>
                    <Drawings
                        ids={itemsOf(outfit)}
                        size={31}
                        style={dimmed && styles.faded}
                    />
                    <Label kind="note" style={[styles.bright, dimmed]}>
                        {words.items(itemsOf(outfit))}
                    </Label>
                    <Label kind="note" style={[styles.tip, dimmed]}>
                        {tipText(words, outfit.tip)}
                    </Label>
                </>
            ) : (
                <Label kind="note">{words.t("forecast.noForecast")}</Label>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    column: { gap: 5, paddingHorizontal: 9, paddingVertical: 10 },
    bright: { color: colors.text },
    tip: { paddingTop: 5, borderTopWidth: 1, borderColor: colors.track },
    dimmed: { color: colors.dimmed },
    faded: { opacity: 0.5 }
});

export default PeriodColumn;

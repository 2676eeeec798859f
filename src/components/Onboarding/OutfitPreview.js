import { StyleSheet, View } from "react-native";

import { effectiveTemp } from "@/advice/conditions";
import { clothesFor } from "@/advice/wardrobe";
import Section from "@/components/Common/Section";
import layout from "@/components/Common/layout";
import GarmentCard from "@/components/Outfit/GarmentCard";
import useIsCramped from "@/hooks/useIsCramped";
import useSetting from "@/hooks/useSetting";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";

const MILD_DAY = { feelsLikeC: 14 };
// A card's drawing, and its name on two lines.
const [DRAWING_HEIGHT, NAME_HEIGHT] = [88, 34];

/** What the sensitivity slider does to one day's clothes. */
const OutfitPreview = () => {
    const { t, temp } = useWording();
    const isCramped = useIsCramped();
    const [coldSensitivity] = useSetting("coldSensitivity");
    const clothes = clothesFor(effectiveTemp(MILD_DAY, coldSensitivity));
    // One height for every outfit, so that the slider below stays under the finger.
    const minHeight = DRAWING_HEIGHT + NAME_HEIGHT * useTextScale();
    return (
        <Section title={t("onboarding.preview", { temp: temp(MILD_DAY.feelsLikeC) })}>
            <View
                testID="preview"
                style={[layout.stack, { minHeight }, !isCramped && styles.abreast]}
            >
                {["outer", "top", "bottom"].map((slot) => (
                    <GarmentCard key={slot} id={clothes[slot]} isRow={isCramped} />
                ))}
            </View>
        </Section>
    );
};

const styles = StyleSheet.create({
    abreast: { flexDirection: "row" }
});

export default OutfitPreview;

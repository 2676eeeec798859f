import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Slider from "@/components/Common/Slider";
import layout from "@/components/Common/layout";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";

const SensitivitySlider = () => {
    const t = useT();
    const [sensitivity, setSensitivity] = useSetting("coldSensitivity");
    const level = t(`settings.sensitivityLevel.${sensitivity}`);
    return (
        <View style={[layout.glass, layout.padded]}>
            <Label kind="strong" style={layout.centred} aria-hidden>
                {level}
            </Label>
            <Slider
                testID="sensitivity"
                min={-2}
                max={2}
                value={sensitivity}
                label={t("settings.sensitivity")}
                valueText={level}
                actionLabels={{
                    decrement: t("settings.lighter"),
                    increment: t("settings.warmer")
                }}
                onChange={setSensitivity}
            />
            <View style={layout.spread}>
                <Label kind="note">{t("settings.sensitivityEnd.min")}</Label>
                <Label kind="note" style={styles.max}>
                    {t("settings.sensitivityEnd.max")}
                </Label>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    max: { textAlign: "right" }
});

export default SensitivitySlider;

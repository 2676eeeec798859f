import { View } from "react-native";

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
            <Label style={layout.centred} aria-hidden>
                {level}
            </Label>
            <Slider
                testID="sensitivity"
                min={-2}
                max={2}
                value={sensitivity}
                label={t("settings.sensitivity")}
                valueText={level}
                onChange={setSensitivity}
            />
        </View>
    );
};

export default SensitivitySlider;

import { View } from "react-native";

import layout from "@/components/Common/layout";
import NotifySwitch from "@/components/Settings/NotifySwitch";
import OwnHours from "@/components/Settings/OwnHours";
import SensitivitySlider from "@/components/Settings/SensitivitySlider";

import OutfitPreview from "./OutfitPreview";

const ComfortStep = () => (
    <>
        <View style={layout.stack}>
            <OutfitPreview />
            <SensitivitySlider />
        </View>
        <OwnHours />
        <NotifySwitch />
    </>
);

export default ComfortStep;

import Label from "@/components/Common/Label";
import NotifySwitch from "@/components/Settings/NotifySwitch";
import SensitivitySlider from "@/components/Settings/SensitivitySlider";
import { useT } from "@/hooks/useWording";

const ComfortStep = () => (
    <>
        <Label>{useT()("onboarding.comfortHelp")}</Label>
        <SensitivitySlider />
        <NotifySwitch />
    </>
);

export default ComfortStep;

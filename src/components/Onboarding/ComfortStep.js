import Label from "@/components/Common/Label";
import NotifySwitch from "@/components/Settings/NotifySwitch";
import OwnHours from "@/components/Settings/OwnHours";
import SensitivitySlider from "@/components/Settings/SensitivitySlider";
import { useT } from "@/hooks/useWording";

const ComfortStep = () => {
    const t = useT();
    return (
        <>
            <Label>{t("onboarding.comfortHelp")}</Label>
            <SensitivitySlider />
            <OwnHours />
            <NotifySwitch />
        </>
    );
};

export default ComfortStep;

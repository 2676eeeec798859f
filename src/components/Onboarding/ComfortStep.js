import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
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
            <Section title={t("settings.hours.title")}>
                <OwnHours />
            </Section>
            <NotifySwitch />
        </>
    );
};

export default ComfortStep;

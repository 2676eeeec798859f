import { router } from "expo-router";

import LinkRow from "@/components/Common/LinkRow";
import Page from "@/components/Common/Page";
import Section from "@/components/Common/Section";
import useAfterPaint from "@/hooks/useAfterPaint";
import { useT } from "@/hooks/useWording";

import MoreSettings from "./MoreSettings";
import OwnHours from "./OwnHours";
import SensitivitySlider from "./SensitivitySlider";
import Swaps from "./Swaps";
import UnitChoice from "./UnitChoice";

const Settings = () => {
    const t = useT();
    const hasPainted = useAfterPaint();
    return (
        <Page title={t("tab.settings")}>
            <Section title={t("settings.sensitivity")}>
                <SensitivitySlider />
            </Section>
            <OwnHours />
            <Swaps />
            <LinkRow
                title={t("places.title")}
                onPress={() => router.push("/locations")}
            />
            <Section title={t("settings.unit")}>
                <UnitChoice />
            </Section>
            {hasPainted && <MoreSettings />}
        </Page>
    );
};

export default Settings;

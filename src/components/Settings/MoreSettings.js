import { router } from "expo-router";
import { useDispatch } from "react-redux";

import { SEASONS } from "@/advice/seasons";
import Label from "@/components/Common/Label";
import LinkRow from "@/components/Common/LinkRow";
import Row from "@/components/Common/Row";
import Section from "@/components/Common/Section";
import env from "@/env";
import { useT } from "@/hooks/useWording";
import { restore } from "@/state/entitlement/thunks";
import { toastShown } from "@/state/toast";

import LanguageChoice from "./LanguageChoice";
import NotificationSettings from "./NotificationSettings";
import SampleSettings from "./SampleSettings";
import SeasonSwitch from "./SeasonSwitch";

/** The sections that are drawn a frame after the top of Settings. */
const MoreSettings = () => {
    const t = useT();
    const dispatch = useDispatch();
    const restorePurchases = async () =>
        dispatch(toastShown({ key: await dispatch(restore()) }));
    return (
        <>
            <Section title={t("settings.language")}>
                <LanguageChoice minWidth="30%" />
            </Section>
            <NotificationSettings />
            <Section title={t("settings.seasons")}>
                {SEASONS.map((season) => (
                    <SeasonSwitch key={season.id} season={season} />
                ))}
            </Section>
            <Section title={t("premium.title")}>
                <LinkRow
                    title={t("premium.title")}
                    onPress={() => router.push("/premium")}
                />
                <Row
                    testID="restore"
                    title={t("premium.restore")}
                    onPress={restorePurchases}
                />
            </Section>
            {!env.forecastUrl && <SampleSettings />}
            <Section title={t("settings.about")}>
                <Label kind="note">{t("settings.privacy")}</Label>
                {env.forecastUrl || env.placesUrl ? (
                    <Label kind="note">{t("settings.privacyProvider")}</Label>
                ) : null}
                <Label kind="note">{t("settings.credits")}</Label>
            </Section>
        </>
    );
};

export default MoreSettings;

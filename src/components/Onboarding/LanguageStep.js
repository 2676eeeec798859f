import { StyleSheet, View } from "react-native";

import Heading from "@/components/Common/Heading";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import LanguageChoice from "@/components/Settings/LanguageChoice";
import useColumnWidth from "@/hooks/useColumnWidth";
import useIsCramped from "@/hooks/useIsCramped";
import { useT } from "@/hooks/useWording";
import { sizes, textSize } from "@/utils/theme";

const GARMENTS = ["coat", "knit", "jeans", "umbrella"];

/** The first screen of all, so it also says what the app is for. */
const LanguageStep = () => {
    const t = useT();
    const isNarrow = useIsCramped(350);
    const size = (useColumnWidth() - 3 * sizes.gutter) / GARMENTS.length;
    return (
        <>
            <View style={styles.welcome}>
                <View style={styles.garments}>
                    {GARMENTS.map((id) => (
                        <Garment key={id} id={id} size={size} />
                    ))}
                </View>
                <Heading
                    kind="headline"
                    style={[layout.centred, !isNarrow && styles.large]}
                >
                    {t("onboarding.promise")}
                </Heading>
                <Label style={layout.centred}>{t("onboarding.appName")}</Label>
            </View>
            <Section title={t("onboarding.language")}>
                <LanguageChoice minWidth="48.5%" />
            </Section>
        </>
    );
};

const styles = StyleSheet.create({
    // It takes the spare room, so that a longer translation does not move the languages.
    welcome: { flexGrow: 1, justifyContent: "center", gap: 10, paddingTop: sizes.gutter },
    garments: { flexDirection: "row", justifyContent: "center", marginBottom: 16 },
    large: { fontSize: textSize(28) }
});

export default LanguageStep;

import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { MAX_SENSITIVITY, feelsLikeForCoat, nudgeSensitivity } from "@/advice/wearer";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import layout from "@/components/Common/layout";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";

const BUTTONS = [
    { testID: "too-cold", key: "sheet.tooCold", step: 1 },
    { testID: "too-warm", key: "sheet.tooWarm", step: -1 }
];

/** Says what a step changes, since it may leave today's clothes as they are. */
const Comfort = () => {
    const { t, temp } = useWording();
    const [sensitivity, setSensitivity] = useSetting("coldSensitivity");
    const effectOf = (level) => {
        const isLimit = Math.abs(level) === MAX_SENSITIVITY;
        // The second line is always there, or the buttons would move when it came.
        const limit = isLimit
            ? t(level > 0 ? "sheet.warmest" : "sheet.lightest")
            : "\u00a0";
        return `${t("sheet.coatFrom", { temp: temp(feelsLikeForCoat(level)) })}\n${limit}`;
    };
    const nudge = (step) => {
        const level = nudgeSensitivity(sensitivity, step);
        setSensitivity(level);
        AccessibilityInfo.announceForAccessibility(effectOf(level));
    };
    return (
        <Section title={t("sheet.felt")}>
            <View style={layout.wrap}>
                {BUTTONS.map(({ testID, key, step }) => (
                    <Button
                        key={key}
                        isQuiet
                        testID={testID}
                        title={t(key)}
                        style={styles.half}
                        onPress={() => nudge(step)}
                    />
                ))}
            </View>
            <Label kind="note" role="status" testID="comfort">
                {effectOf(sensitivity)}
            </Label>
        </Section>
    );
};

const styles = StyleSheet.create({
    half: { flexGrow: 1, minWidth: "46%" }
});

export default Comfort;

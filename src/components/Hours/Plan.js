import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Heading from "@/components/Common/Heading";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { changeText, stepText, stepTime } from "@/i18n/adviceWords";

// Roughly the width of a character of a step's time, so that the sentences line up.
const CHARACTER = 8.4;

const Plan = ({ change, steps }) => {
    const words = useWording();
    const textScale = useTextScale();
    const isCramped = useIsCramped();
    if (!change && !steps.length) return null;

    const times = steps.map((step) => stepTime(words, step));
    const minWidth =
        Math.max(...times.map((time) => time.length)) * CHARACTER * textScale;
    return (
        <View style={[layout.glass, layout.padded, styles.plan]}>
            <Heading level={2} testID="plan-title">
                {change ? changeText(words, change) : words.t("plan.title")}
            </Heading>
            {steps.map((step, index) => (
                <View
                    key={step.kind + step.from}
                    accessible
                    testID="plan-step"
                    style={!isCramped && styles.step}
                >
                    <Label kind="control" style={[styles.time, { minWidth }]}>
                        {times[index]}
                    </Label>
                    <Label kind="step">{stepText(words, step)}</Label>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    plan: { gap: 7, paddingVertical: 12 },
    step: { flexDirection: "row", gap: 10 },
    time: { flexShrink: 0 }
});

export default memo(Plan);

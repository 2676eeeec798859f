import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { extremesOf, planOf } from "@/advice/plan";
import Heading from "@/components/Common/Heading";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import openOwnHours from "@/components/Settings/openOwnHours";
import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import {
    extremesText,
    ownHoursText,
    stepFigure,
    stepText,
    stepTime
} from "@/i18n/planWords";
import { widthInLetters } from "@/utils/text";

import Chip from "./Chip";
import PlanStep from "./PlanStep";

// Roughly the width of a character of a step's time, so that the drawings line up.
const CHARACTER = 7.8;

const Plan = ({ outfit }) => {
    const words = useWording();
    const textScale = useTextScale();
    const isCramped = useIsCramped();
    const { day } = outfit;
    const steps = planOf(outfit);
    const times = steps.map((step) => stepTime(words, step, day));
    const longest = Math.max(...times.map((time) => widthInLetters(time.split("\n")[0])));
    return (
        <View style={[layout.glass, styles.plan]}>
            <View style={[layout.spread, styles.head]}>
                <Heading level={2}>{words.t("plan.title")}</Heading>
                <Chip
                    testID="own-hours"
                    icon="chevron-down"
                    title={ownHoursText(words, day.wearer)}
                    action={words.t("ownHours.hint")}
                    onPress={openOwnHours}
                />
            </View>
            {steps.map((step, index) => (
                <PlanStep
                    key={index}
                    kind={step.kind}
                    time={times[index]}
                    timeWidth={longest * CHARACTER * textScale}
                    drawing={step.drawing}
                    text={stepText(words, step, day)}
                    figure={stepFigure(words, step)}
                    isCramped={isCramped}
                />
            ))}
            {!steps.length && (
                <Label kind="step" testID="plan-line">
                    {extremesText(words, extremesOf(outfit), day)}
                </Label>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    plan: {
        flexGrow: 1,
        gap: 5,
        paddingHorizontal: 12,
        paddingTop: 8,
        paddingBottom: 10
    },
    head: { flexWrap: "wrap" }
});

export default memo(Plan);

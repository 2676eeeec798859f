import { router } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Page from "@/components/Common/Page";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";
import { selectActiveKey } from "@/state/selectors";

import ComfortStep from "./ComfortStep";
import LanguageStep from "./LanguageStep";
import PlaceStep from "./PlaceStep";

const STEPS = [
    { name: "language", Step: LanguageStep },
    { name: "place", Step: PlaceStep },
    { name: "comfort", Step: ComfortStep }
];

const Onboarding = () => {
    const t = useT();
    const [index, setIndex] = useState(0);
    const [, setOnboarded] = useSetting("onboarded");
    const hasPlace = useSelector(selectActiveKey) !== null;
    const { name, Step } = STEPS[index];

    useEffect(() => {
        if (Platform.OS !== "android" || index === 0) return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            setIndex(index - 1);
            return true;
        });
        return () => subscription.remove();
    }, [index]);

    const next = () => {
        if (index < STEPS.length - 1) return setIndex(index + 1);
        setOnboarded(true);
        router.dismissTo("/today");
    };
    const isSkip = name === "place" && !hasPlace;
    const nextKey = name === "comfort" ? "onboarding.finish" : "action.next";

    return (
        <Page
            title={index > 0 && t(`onboarding.${name}`)}
            aside={t("onboarding.step", { step: index + 1, steps: STEPS.length })}
            contentsKey={name}
            onBack={index > 0 ? () => setIndex(index - 1) : undefined}
            footer={
                <Button
                    testID="next"
                    isQuiet={isSkip}
                    title={t(isSkip ? "onboarding.skip" : nextKey)}
                    onPress={next}
                />
            }
        >
            <Step onDone={next} />
        </Page>
    );
};

export default Onboarding;

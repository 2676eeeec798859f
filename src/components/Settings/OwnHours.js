import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import Section from "@/components/Common/Section";
import useReveal from "@/components/Common/useReveal";
import { useT } from "@/hooks/useWording";

import HourStepper from "./HourStepper";

/** When the person leaves and comes home. `openOwnHours` scrolls to it. */
const OwnHours = () => {
    const t = useT();
    const [ref, reveal] = useReveal();
    const isAskedFor = useLocalSearchParams().show === "hours";

    useEffect(() => {
        if (!isAskedFor) return;
        reveal();
        router.setParams({ show: undefined });
    }, [isAskedFor, reveal]);

    return (
        <Section ref={ref} title={t("settings.hours.title")}>
            <HourStepper end="leave" otherEnd="home" />
            <HourStepper end="home" otherEnd="leave" />
        </Section>
    );
};

export default OwnHours;

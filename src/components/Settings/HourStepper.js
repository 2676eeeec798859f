import { AccessibilityInfo } from "react-native";

import Stepper from "@/components/Common/Stepper";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";
import { twoDigits } from "@/utils/time";

const MIDNIGHT = 0;

/** One end of the outing, "leave" or "home". It goes round the clock, past the other end. */
const HourStepper = ({ end, otherEnd }) => {
    const { t, clock } = useWording();
    const [hour, setHour] = useSetting(`${end}Hour`);
    const [otherHour] = useSetting(`${otherEnd}Hour`);

    const inWords = (value) =>
        value === MIDNIGHT
            ? t("settings.hours.midnight")
            : clock(`${twoDigits(value)}:00`);

    const moveBy = (step) => {
        const next = (hour + step + 24) % 24;
        if (next === otherHour) return moveBy(2 * step);
        setHour(next);
        AccessibilityInfo.announceForAccessibility(inWords(next));
    };

    const button = (direction, step) => ({
        testID: `${end}-${direction}`,
        label: t(`settings.hours.${end}.${direction}`),
        onPress: () => moveBy(step)
    });

    const isNextDay = end === "home" && hour !== MIDNIGHT && hour < otherHour;
    return (
        <Stepper
            title={t(`settings.hours.${end}.title`)}
            detail={isNextDay && t("settings.hours.nextDay")}
            value={inWords(hour)}
            less={button("earlier", -1)}
            more={button("later", 1)}
        />
    );
};

export default HourStepper;

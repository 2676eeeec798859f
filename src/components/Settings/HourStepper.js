import { AccessibilityInfo } from "react-native";
import { useSelector, useStore } from "react-redux";

import Stepper from "@/components/Common/Stepper";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";
import { selectWording } from "@/state/selectors";
import { twoDigits } from "@/utils/time";

const MIDNIGHT = 0;

const selectHourText = (state, hour) => {
    const { t, clock } = selectWording(state);
    return hour === MIDNIGHT
        ? t("settings.hours.midnight")
        : clock(`${twoDigits(hour)}:00`);
};

/** One end of the outing, "leave" or "home". It goes round the clock, past the other end. */
const HourStepper = ({ end, otherEnd }) => {
    const t = useT();
    const store = useStore();
    const [hour, setHour] = useSetting(`${end}Hour`);
    const [otherHour] = useSetting(`${otherEnd}Hour`);
    const value = useSelector((state) => selectHourText(state, hour));

    const moveBy = (step) => {
        const next = (hour + step + 24) % 24;
        if (next === otherHour) return moveBy(2 * step);
        setHour(next);
        AccessibilityInfo.announceForAccessibility(
            selectHourText(store.getState(), next)
        );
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
            value={value}
            less={button("earlier", -1)}
            more={button("later", 1)}
        />
    );
};

export default HourStepper;

import { useEffect, useState } from "react";
import { View } from "react-native";

import Choice from "@/components/Common/Choice";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useReveal from "@/components/Common/useReveal";
import { useWording } from "@/hooks/useWording";
import { NOTIFY_TIMES } from "@/state/entitlement/premium";

const partsAt = (index) => [
    ...new Set(NOTIFY_TIMES.map((time) => time.split(":")[index]))
];
const [HOURS, MINUTES] = [0, 1].map(partsAt);
const isAllowed = (hour, minute) => NOTIFY_TIMES.includes(`${hour}:${minute}`);

/** Only the times that are allowed can be chosen, so that none has to be refused. */
const TimePicker = ({ time, onChange }) => {
    const { t, shortClock } = useWording();
    const [ref, reveal] = useReveal();
    const [hour, minute] = time.split(":");
    // The last hour allows only :00. Going on to another brings these minutes back.
    const [wantedMinute, setWantedMinute] = useState(minute);

    useEffect(() => {
        reveal();
    }, [reveal]);

    const chooseHour = (next) =>
        onChange(`${next}:${isAllowed(next, wantedMinute) ? wantedMinute : "00"}`);
    const chooseMinute = (next) => {
        setWantedMinute(next);
        onChange(`${hour}:${next}`);
    };

    return (
        <View
            ref={ref}
            testID="time-picker"
            style={[layout.glass, layout.padded, layout.stack]}
        >
            <Label kind="note">{t("settings.hour")}</Label>
            <Choice
                label={t("settings.hour")}
                options={HOURS.map((value) => ({
                    value,
                    title: shortClock(`${value}:00`),
                    testID: `notify-hour-${value}`
                }))}
                chosen={hour}
                onChoose={chooseHour}
                minWidth="22%"
            />
            <Label kind="note">{t("settings.minute")}</Label>
            <Choice
                label={t("settings.minute")}
                options={MINUTES.map((value) => ({
                    value,
                    title: `:${value}`,
                    testID: `notify-minute-${value}`,
                    disabled: !isAllowed(hour, value)
                }))}
                chosen={minute}
                onChoose={chooseMinute}
                minWidth="22%"
            />
        </View>
    );
};

export default TimePicker;

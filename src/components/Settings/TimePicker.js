import { View } from "react-native";

import Choice from "@/components/Common/Choice";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import { useWording } from "@/hooks/useWording";
import { NOTIFY_TIMES } from "@/state/entitlement/premium";

const inHour = (hour) => NOTIFY_TIMES.filter((time) => time.startsWith(hour));
const HOURS = [...new Set(NOTIFY_TIMES.map((time) => time.slice(0, 2)))];

/** Offers only the times that are allowed, so that none can be refused. */
const TimePicker = ({ time, onChange }) => {
    const { t, shortClock } = useWording();
    const [hour, minute] = time.split(":");
    const chooseHour = (next) =>
        onChange(inHour(next).find((each) => each.endsWith(minute)) ?? inHour(next)[0]);
    return (
        <View style={[layout.glass, layout.padded, layout.stack]}>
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
                options={inHour(hour).map((value) => ({
                    value,
                    title: value.slice(2),
                    testID: `notify-minute-${value.slice(3)}`
                }))}
                chosen={time}
                onChoose={onChange}
                minWidth="22%"
            />
        </View>
    );
};

export default TimePicker;

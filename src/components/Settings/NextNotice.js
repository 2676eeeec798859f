import { View } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useClock from "@/hooks/useClock";
import { useWording } from "@/hooks/useWording";

const NextNotice = () => {
    const { t, phoneTime } = useWording();
    const notices = useSelector((state) => state.notices);
    const next = useClock((now) =>
        notices.find(({ fireAt }) => Date.parse(fireAt) > now)
    );
    const time = useClock((now) => next && phoneTime(Date.parse(next.fireAt), now));
    if (!next) return null;
    return (
        <View accessible testID="next-notice" style={[layout.glass, layout.padded]}>
            <Label kind="note">{`${t("settings.nextNotice", { time })} · ${next.title}`}</Label>
            <Label kind="step">{next.body}</Label>
        </View>
    );
};

export default NextNotice;

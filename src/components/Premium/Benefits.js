import { View } from "react-native";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import { useWording } from "@/hooks/useWording";
import { EARLIEST_NOTIFY_TIME, LATEST_NOTIFY_TIME } from "@/state/entitlement/premium";
import { colors } from "@/utils/theme";

const Benefits = () => {
    const { t, clock } = useWording();
    const times = { from: clock(EARLIEST_NOTIFY_TIME), until: clock(LATEST_NOTIFY_TIME) };
    return (
        <View style={[layout.glass, layout.padded, layout.stack]}>
            {["ads", "widgets", "time"].map((benefit) => (
                <View key={benefit} style={layout.row}>
                    <Icon name="check" color={colors.sun} />
                    <Label>{t(`premium.benefits.${benefit}`, times)}</Label>
                </View>
            ))}
        </View>
    );
};

export default Benefits;

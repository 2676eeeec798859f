import { memo } from "react";
import { StyleSheet } from "react-native";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import useIsCramped from "@/hooks/useIsCramped";
import { openTab } from "@/utils/links";
import { colors, sizes } from "@/utils/theme";

const Tab = ({ name, icon, title, isActive }) => {
    const isCramped = useIsCramped();
    const color = isActive ? colors.sun : colors.idle;
    return (
        <Touchable
            role="tab"
            aria-selected={isActive}
            testID={`tab-${name}`}
            onPress={() => openTab(`/${name}`)}
            style={[styles.tab, isCramped && styles.half]}
        >
            <Icon name={icon} size={21} color={color} />
            <Label kind="small" style={{ color }}>
                {title}
            </Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tab: { flexGrow: 1, minWidth: "24%", minHeight: 46, alignItems: "center", gap: 3 },
    half: { minWidth: "48%", minHeight: sizes.touch, flexDirection: "row", gap: 6 }
});

export default memo(Tab);

import { useNavigationContainerRef } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import useIsCramped from "@/hooks/useIsCramped";
import { openTab } from "@/utils/links";
import { colors, sizes } from "@/utils/theme";

import { isTab } from "./tabs";

const Tab = ({ name, icon, title, isActive }) => {
    const isCramped = useIsCramped();
    const color = isActive ? colors.sun : colors.idle;
    const navigation = useNavigationContainerRef();
    const open = () => {
        // Between tabs nothing has to close, and a name is quicker to follow than an address.
        if (isTab(navigation.getCurrentRoute().name)) navigation.navigate(name);
        else openTab(`/${name}`);
    };
    return (
        <Touchable
            role="tab"
            aria-selected={isActive}
            testID={`tab-${name}`}
            onPress={open}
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

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useT } from "@/hooks/useWording";

import Tab from "./Tab";
import { TABS } from "./tabs";

const TabBar = ({ active }) => {
    const t = useT();
    return (
        <View role="tablist" aria-label={t("tab.label")} style={styles.bar}>
            {TABS.map(({ name, icon }) => (
                <Tab
                    key={name}
                    name={name}
                    icon={icon}
                    title={t(`tab.${name}`)}
                    isActive={name === active}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: "row", flexWrap: "wrap" }
});

export default memo(TabBar);

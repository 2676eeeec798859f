import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import layout from "@/components/Common/layout";
import WeatherFooter from "@/components/Weather/WeatherFooter";

import TabBar from "./TabBar";
import { showsWeather, tabOf } from "./tabs";

/** All that is pinned: the weather's source, where there is weather, and the tab bar. */
const Foot = ({ screen }) => {
    const { bottom } = useSafeAreaInsets();
    // Locations belongs to whichever tab it was opened from.
    const [lastTab, setLastTab] = useState(tabOf(screen));
    const tab = tabOf(screen) ?? lastTab;
    if (tab !== lastTab) setLastTab(tab);

    if (screen === "onboarding") return null;
    return (
        <View role="contentinfo" style={[layout.column, { paddingBottom: bottom }]}>
            {showsWeather(screen) ? <WeatherFooter /> : <View style={styles.gap} />}
            <TabBar active={tab} />
        </View>
    );
};

const styles = StyleSheet.create({
    gap: { height: 6 }
});

export default Foot;

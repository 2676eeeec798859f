import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import layout from "@/components/Common/layout";
import ScreenSky from "@/components/Sky/ScreenSky";
import WeatherFooter from "@/components/Weather/WeatherFooter";
import useSetting from "@/hooks/useSetting";
import { colors } from "@/utils/theme";

import TabBar from "./TabBar";
import Toast from "./Toast";
import { tabOf } from "./tabs";

/** What stands around a screen: the sky, the toast, the footer and the tab bar. */
const Frame = ({ screen, date, children }) => {
    const { top, bottom } = useSafeAreaInsets();
    const [isOnboarded] = useSetting("onboarded");
    const tab = isOnboarded && tabOf(screen);
    return (
        <View
            style={[styles.frame, { paddingTop: top, paddingBottom: tab ? 0 : bottom }]}
        >
            <ScreenSky screen={screen} date={date} />
            <View role="main" style={[layout.fill, layout.column]}>
                {children}
                <Toast />
            </View>
            {tab && (
                <View role="contentinfo" style={[styles.foot, { paddingBottom: bottom }]}>
                    <View style={layout.column}>
                        {tab !== "settings" && <WeatherFooter />}
                        <TabBar active={tab} />
                    </View>
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.night },
    foot: { backgroundColor: colors.night }
});

export default Frame;

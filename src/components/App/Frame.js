import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";

import layout from "@/components/Common/layout";
import useSetting from "@/hooks/useSetting";
import { colors } from "@/utils/theme";

import Foot from "./Foot";

/** What stands around all the screens, once. The splash stays until it is drawn. */
const Frame = ({ screen, children }) => {
    const [isOnboarded] = useSetting("onboarded");
    const [language] = useSetting("language");

    useEffect(() => {
        SplashScreen.hide();
    }, []);

    useLayoutEffect(() => {
        // Screen readers pick a voice, and browsers a font, by the page's language.
        if (Platform.OS === "web") document.documentElement.lang = language;
    }, [language]);

    return (
        <View style={styles.frame}>
            <View role="main" style={layout.fill}>
                {children}
            </View>
            {isOnboarded && <Foot screen={screen} />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.night }
});

export default Frame;

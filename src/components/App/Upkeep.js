import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";

import useAfterPaint from "@/hooks/useAfterPaint";
import useOutsideTaps from "@/hooks/useOutsideTaps";
import useSetting from "@/hooks/useSetting";
import keepCurrent from "@/runtime/keepCurrent";
import { whenLoaded } from "@/runtime/store";

/** What runs beside the screens for as long as the app is open. */
const Upkeep = () => {
    const hasPainted = useAfterPaint();
    const [language] = useSetting("language");
    useOutsideTaps();

    useEffect(() => {
        SplashScreen.hide();
    }, []);

    useEffect(() => {
        // Screen readers pick a voice, and browsers a font, by the page's language.
        if (Platform.OS === "web") document.documentElement.lang = language;
    }, [language]);

    useEffect(() => {
        if (!hasPainted) return;
        const started = whenLoaded().then(keepCurrent);
        return () => {
            started.then((stop) => stop());
        };
    }, [hasPainted]);

    return <StatusBar style="light" />;
};

export default Upkeep;

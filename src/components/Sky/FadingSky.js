import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet } from "react-native";

import SkyLayer from "./SkyLayer";

const FADE_MS = 900;

/** A sky on its way out. It goes at once where the phone asks for less motion. */
const FadingSky = ({ name }) => {
    const [opacity] = useState(() => new Animated.Value(1));
    const [isGone, setIsGone] = useState(false);

    useEffect(() => {
        const fade = Animated.timing(opacity, {
            toValue: 0,
            duration: FADE_MS,
            useNativeDriver: Platform.OS !== "web"
        });
        const end = () => {
            fade.stop();
            setIsGone(true);
        };
        fade.start();
        AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && end());
        // In a browser the fade follows the wall clock, and stalls if that is set back.
        const timer = setTimeout(end, FADE_MS);
        return () => clearTimeout(timer);
    }, [opacity]);

    if (isGone) return null;
    return (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <SkyLayer name={name} />
        </Animated.View>
    );
};

export default FadingSky;

import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useId, useState } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { FADE_MS, GLOW, SKIES } from "./skies";

const SkyLayer = ({ name, fadesIn }) => {
    const { stops, glow } = SKIES[name];
    const glowId = useId();
    const [opacity] = useState(() => new Animated.Value(fadesIn ? 0 : 1));

    useEffect(() => {
        if (!fadesIn) return;
        let isShown = true;
        AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
            if (!isShown) return;
            const duration = isReduced ? 0 : FADE_MS;
            Animated.timing(opacity, {
                toValue: 1,
                duration,
                useNativeDriver: Platform.OS !== "web"
            }).start();
        });
        return () => {
            isShown = false;
        };
    }, [fadesIn, opacity]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <LinearGradient colors={stops} style={StyleSheet.absoluteFill} />
            <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id={glowId}>
                        <Stop
                            offset="0.15"
                            stopColor={glow.color}
                            stopOpacity={glow.opacity}
                        />
                        <Stop offset="1" stopColor={glow.color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle
                    cx={GLOW.x}
                    cy={GLOW.y}
                    r={GLOW.radius}
                    fill={`url(#${glowId})`}
                />
            </Svg>
        </Animated.View>
    );
};

export default SkyLayer;

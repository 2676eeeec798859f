import { StyleSheet, View } from "react-native";

import { FADE_MS, GLOW, SKIES } from "./skies";

const withOpacity = ({ color, opacity }) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, "0");

// CSS draws and fades the sky off the main thread.
const SkyLayer = ({ name, fadesIn }) => {
    const { stops, glow } = SKIES[name];
    const circle = `circle ${GLOW.radius}px at ${GLOW.x} ${GLOW.y}`;
    const backgroundImage = [
        `radial-gradient(${circle}, ${withOpacity(glow)} 15%, transparent)`,
        `linear-gradient(${stops})`
    ].join();
    const fades = fadesIn && !matchMedia("(prefers-reduced-motion: reduce)").matches;
    return (
        <View
            style={[StyleSheet.absoluteFill, { backgroundImage }, fades && styles.fade]}
        />
    );
};

const styles = StyleSheet.create({
    fade: {
        animationKeyframes: { from: { opacity: 0 }, to: { opacity: 1 } },
        animationDuration: `${FADE_MS}ms`
    }
});

export default SkyLayer;

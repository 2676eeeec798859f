import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/utils/theme";

import Label from "./Label";

const STEP_OF_KEY = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    Home: -Infinity,
    End: Infinity
};
const STEP_OF_ACTION = { decrement: -1, increment: 1 };
const DRAG = 12;
const ACTIONS = Object.keys(STEP_OF_ACTION).map((name) => ({ name }));

/** Whole steps from `min` to `max`, by finger, keys or screen reader. */
const Slider = ({ min, max, value, label, valueText, onChange, testID }) => {
    const width = useRef(1);
    const touchedAt = useRef(0);
    const stops = Array.from({ length: max - min + 1 }, (_, index) => min + index);
    const moveTo = (stop) => onChange(Math.min(max, Math.max(min, stop)));
    const follow = ({ nativeEvent }) =>
        moveTo(min + Math.floor((nativeEvent.locationX / width.current) * stops.length));

    const onKeyDown = (event) => {
        if (!STEP_OF_KEY[event.key]) return;
        event.preventDefault();
        moveTo(value + STEP_OF_KEY[event.key]);
    };

    return (
        <View
            accessible
            role="slider"
            tabIndex={0}
            testID={testID}
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                moveTo(value + STEP_OF_ACTION[nativeEvent.actionName])
            }
            onKeyDown={onKeyDown}
            onLayout={({ nativeEvent }) => {
                width.current = nativeEvent.layout.width;
            }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => {
                touchedAt.current = nativeEvent.pageX;
            }}
            // A finger that is only scrolling the page must not move the value.
            onResponderMove={(event) => {
                if (Math.abs(event.nativeEvent.pageX - touchedAt.current) > DRAG)
                    follow(event);
            }}
            onResponderRelease={follow}
            style={styles.slider}
        >
            <View
                style={[
                    styles.track,
                    { left: `${50 / stops.length}%`, right: `${50 / stops.length}%` }
                ]}
            />
            {stops.map((stop) => (
                <View key={stop} style={styles.stop}>
                    <View style={styles.seat}>
                        <View style={stop === value ? styles.thumb : styles.notch} />
                    </View>
                    <Label kind="note">{stop > 0 ? `+${stop}` : stop}</Label>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    slider: {
        flexDirection: "row",
        minHeight: sizes.touch,
        pointerEvents: "box-only",
        cursor: "pointer",
        userSelect: "none"
    },
    track: { position: "absolute", top: 16, height: 4, backgroundColor: colors.outline },
    stop: { flex: 1, alignItems: "center" },
    seat: { height: 36, justifyContent: "center" },
    notch: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.muted },
    thumb: { width: 28, height: 28, borderRadius: 14, backgroundColor: colors.sun }
});

export default Slider;

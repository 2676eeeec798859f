import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/utils/theme";

import { isSecondTap } from "./secondTap";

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
const THUMB = 28;
const NOTCH = 6;

/**
 * Whole steps from `min` to `max`, by finger, keys or screen reader. `actionLabels` has
 * a screen reader's words for `decrement` and `increment`.
 */
const Slider = ({
    min,
    max,
    value,
    label,
    valueText,
    actionLabels,
    onChange,
    testID
}) => {
    const width = useRef(0);
    const touchedAt = useRef(0);
    const stops = Array.from({ length: max - min + 1 }, (_, index) => min + index);
    const moveTo = (stop) => onChange(Math.min(max, Math.max(min, stop)));
    const follow = ({ nativeEvent }) => {
        const along = (nativeEvent.locationX - THUMB / 2) / (width.current - THUMB);
        moveTo(min + Math.round(along * (max - min)));
    };

    const onKeyDown = (event) => {
        if (!STEP_OF_KEY[event.key]) return;
        event.preventDefault();
        moveTo(value + STEP_OF_KEY[event.key]);
    };

    return (
        <View
            accessible
            // VoiceOver cannot adjust a view with role="slider". Browsers get that from this.
            accessibilityRole="adjustable"
            tabIndex={0}
            testID={testID}
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={Object.keys(STEP_OF_ACTION).map((name) => ({
                name,
                label: actionLabels[name]
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
                moveTo(value + STEP_OF_ACTION[nativeEvent.actionName])
            }
            onKeyDown={onKeyDown}
            onLayout={({ nativeEvent }) => {
                width.current = nativeEvent.layout.width;
            }}
            onStartShouldSetResponder={(event) => !isSecondTap(event)}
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
            <View style={styles.track}>
                {stops.map((stop) => (
                    <View
                        key={stop}
                        style={stop === value ? styles.thumb : styles.notch}
                    />
                ))}
            </View>
        </View>
    );
};

const circle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

const styles = StyleSheet.create({
    slider: {
        justifyContent: "center",
        minHeight: sizes.touch,
        paddingHorizontal: (THUMB - NOTCH) / 2,
        pointerEvents: "box-only",
        cursor: "pointer",
        userSelect: "none"
    },
    track: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        height: NOTCH,
        borderRadius: NOTCH / 2,
        backgroundColor: colors.track
    },
    notch: { ...circle(NOTCH), backgroundColor: colors.muted },
    // It takes a notch's room, so that the other notches stay where they are.
    thumb: {
        ...circle(THUMB),
        marginHorizontal: (NOTCH - THUMB) / 2,
        backgroundColor: colors.sun
    }
});

export default Slider;

import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Provider } from "react-redux";

import Today from "@/components/Day/Today";
import Tomorrow from "@/components/Day/Tomorrow";
import { ScreenContext } from "@/hooks/useScreen";
import { getStore } from "@/runtime/store";
import afterPaint from "@/utils/afterPaint";

import Backdrop from "./Backdrop";
import Frame from "./Frame";

// What follows a screen's first paint is left to the screen that takes over.
const NEVER_IN_FRONT = { isFocused: () => false, addListener: () => () => {} };

/** A day's screen with no router around it: it can be read, but not yet tapped. */
const FirstLook = ({ day, onSeen }) => {
    useEffect(() => afterPaint(onSeen), [onSeen]);
    return (
        <View inert aria-hidden testID="first-look" style={styles.cover}>
            <Provider store={getStore()}>
                <Frame screen={day}>
                    <Backdrop route={{ name: day }}>
                        <ScreenContext value={NEVER_IN_FRONT}>
                            {day === "today" ? <Today /> : <Tomorrow />}
                        </ScreenContext>
                    </Backdrop>
                </Frame>
            </Provider>
        </View>
    );
};

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, pointerEvents: "none" }
});

export default memo(FirstLook);

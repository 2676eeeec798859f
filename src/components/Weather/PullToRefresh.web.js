import { useRef, useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

const PULL_DISTANCE = 70;

// RefreshControl does nothing in a browser.
const PullToRefresh = ({ isRefreshing, onRefresh, children, ...props }) => {
    const t = useT();
    const start = useRef(null);
    const [isPulled, setIsPulled] = useState(false);

    const onTouchStart = ({ currentTarget, touches: [touch] }) => {
        start.current = currentTarget.scrollTop <= 0 ? touch : null;
    };
    const onTouchMove = ({ touches: [touch] }) => {
        if (!start.current) return;
        const down = touch.clientY - start.current.clientY;
        const across = Math.abs(touch.clientX - start.current.clientX);
        setIsPulled(down > PULL_DISTANCE && down > across);
    };
    const onTouchEnd = () => {
        if (isPulled) onRefresh();
        setIsPulled(false);
    };

    return (
        <ScrollView
            {...{ onTouchStart, onTouchMove, onTouchEnd }}
            style={styles.page}
            {...props}
        >
            {(isPulled || isRefreshing) && (
                <ActivityIndicator
                    aria-label={t("action.refresh")}
                    color={colors.text}
                    style={styles.spinner}
                />
            )}
            {children}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    // Keeps the browser's own pull from reloading the page.
    page: { overscrollBehaviorY: "contain" },
    spinner: { marginTop: 16 }
});

export default PullToRefresh;

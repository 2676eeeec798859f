import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { isStale } from "@/advice/outlook";
import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import useClock from "@/hooks/useClock";
import useOutlook from "@/hooks/useOutlook";
import { useWording } from "@/hooks/useWording";
import { selectRequest, selectSnapshot } from "@/state/selectors";
import { refreshNow } from "@/state/weather/thunks";
import { colors } from "@/utils/theme";

/** When the weather was fetched. It also refreshes, for those who cannot pull. */
const Updated = ({ style }) => {
    const { t, phoneTime, series } = useWording();
    const dispatch = useDispatch();
    const snapshot = useSelector(selectSnapshot);
    const isRefreshing = useSelector((state) => Boolean(selectRequest(state).pendingId));
    const time = useClock(
        (now) => snapshot && phoneTime(Date.parse(snapshot.fetchedAt), now)
    );
    const isOld = useClock((now) => Boolean(snapshot) && isStale(snapshot, now));
    if (!useOutlook()) return null;

    const updated = t("weather.updated", { time });
    return (
        <Touchable
            aria-label={series([
                isOld && t("weather.stale"),
                updated,
                t("action.refresh")
            ])}
            aria-busy={isRefreshing}
            onPress={() => dispatch(refreshNow())}
            style={[style, styles.line]}
        >
            <View style={styles.texts}>
                {isOld && (
                    <Label kind="small" testID="stale" style={styles.stale}>
                        {t("weather.stale")}
                    </Label>
                )}
                <Label kind="fine" testID="updated" style={styles.time}>
                    {updated}
                </Label>
            </View>
            <Icon
                name={isRefreshing ? "loader" : "refresh-cw"}
                size={11}
                color={colors.muted}
            />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: 5 },
    texts: {
        flexDirection: "row",
        flexWrap: "wrap",
        flexShrink: 1,
        alignItems: "baseline",
        justifyContent: "flex-end",
        columnGap: 6
    },
    time: { textAlign: "right" },
    stale: { color: colors.sun }
});

export default Updated;

import { FlexWidget } from "react-native-android-widget";

import { colors, sizes } from "@/utils/theme";

import todayLink from "../todayLink";
import Details from "./Details";
import Line from "./Line";
import Summary from "./Summary";

const spokenDetails = ({ periods, uv, premiumLine }) => [
    ...periods.map(({ name, temperature, item }) => `${name} ${temperature} ${item}`),
    uv,
    premiumLine
];

// The library calls components as plain functions: no hooks, fragments or null results.
const OutfitWidget = ({ name, entry }) => {
    const isMedium = name === "Medium";
    const spoken = [entry.label, ...(isMedium ? spokenDetails(entry) : [])];

    return (
        <FlexWidget
            style={styles.widget}
            clickAction="OPEN_URI"
            clickActionData={{ uri: todayLink }}
            accessibilityLabel={spoken.filter(Boolean).join(". ")}
        >
            {entry.message ? (
                <Line text={entry.message} size={14} lines={4} />
            ) : (
                <FlexWidget style={styles.columns}>
                    <Summary entry={entry} />
                    {isMedium && <Details entry={entry} />}
                </FlexWidget>
            )}
            {entry.attribution && (
                <Line text={entry.attribution} size={9} lines={2} style={styles.source} />
            )}
        </FlexWidget>
    );
};

const styles = {
    widget: {
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        paddingHorizontal: 12,
        paddingVertical: sizes.gap,
        borderRadius: sizes.radius,
        backgroundColor: colors.night
    },
    columns: { width: "match_parent", flexDirection: "row", alignItems: "center" },
    source: { color: colors.muted, marginTop: 4 }
};

export default OutfitWidget;

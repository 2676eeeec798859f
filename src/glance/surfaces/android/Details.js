import { FlexWidget } from "react-native-android-widget";

import { colors, sizes, uvColors } from "@/utils/theme";

import Line from "./Line";

const Details = ({ entry }) => (
    <FlexWidget style={styles.details}>
        {entry.premiumLine && <Line text={entry.premiumLine} size={13} lines={4} />}
        {entry.periods.map(({ name, temperature, emoji, item }) => (
            <Line key={name} text={`${name} ${temperature} ${emoji} ${item}`} size={12} />
        ))}
        {entry.uv && (
            <Line
                text={entry.uv}
                size={12}
                style={{ ...styles.badge, backgroundColor: uvColors[entry.uvBand] }}
            />
        )}
    </FlexWidget>
);

const styles = {
    details: { flex: 3, width: 0, marginLeft: sizes.gap },
    badge: {
        color: colors.ink,
        marginTop: 4,
        paddingHorizontal: sizes.gap,
        paddingVertical: 2,
        borderRadius: 10
    }
};

export default Details;

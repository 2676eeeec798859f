import { FlexWidget } from "react-native-android-widget";

import { colors } from "@/utils/theme";

import Line from "./Line";

const Summary = ({ entry }) => (
    <FlexWidget style={styles.summary}>
        <Line text={`${entry.sky} ${entry.temperature}`} size={26} />
        <Line text={`${entry.emoji} ${entry.item}`} size={14} lines={2} />
        {entry.mark && <Line text={entry.mark} size={11} lines={2} style={styles.mark} />}
    </FlexWidget>
);

const styles = { summary: { flex: 2, width: 0 }, mark: { color: colors.sun } };

export default Summary;

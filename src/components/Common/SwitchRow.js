import { StyleSheet, View } from "react-native";

import { colors } from "@/utils/theme";

import Row from "./Row";

/** The whole row is the switch: a larger target, and one stop for a screen reader. */
const SwitchRow = ({ isOn, onChange, ...props }) => (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
    </Row>
);

const styles = StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.track },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.sun },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.muted },
    thumbOn: { backgroundColor: colors.ink }
});

export default SwitchRow;

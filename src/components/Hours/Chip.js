import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { colors } from "@/utils/theme";

/** A slim pill on a thumb-sized target. `action` tells a screen reader what a tap does. */
const Chip = ({ title, action, icon, isMarked = false, ...props }) => {
    const color = isMarked ? colors.ink : colors.text;
    return (
        <Touchable aria-label={`${title}, ${action}`} style={styles.target} {...props}>
            <View style={[styles.pill, isMarked && styles.marked]}>
                <Label kind="control" style={isMarked && styles.ink}>
                    {title}
                </Label>
                <Icon name={icon} size={14} color={color} />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        marginVertical: -8,
        paddingVertical: 8
    },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingLeft: 11,
        paddingRight: 8,
        paddingVertical: 5,
        borderRadius: 15,
        backgroundColor: colors.raised
    },
    marked: { backgroundColor: colors.sun },
    ink: { color: colors.ink }
});

export default Chip;

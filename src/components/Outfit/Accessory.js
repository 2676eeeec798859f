import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import Garment from "@/components/Garment/Garment";

const Accessory = ({ id, name, reason }) => (
    <Fact label={`${name}, ${reason}`} testID={`item-${id}`} style={styles.accessory}>
        <Garment id={id} size={34} />
        <View style={styles.words}>
            <Label kind="strong">{name}</Label>
            <Label kind="note">{reason}</Label>
        </View>
    </Fact>
);

const styles = StyleSheet.create({
    accessory: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minWidth: "47%",
        maxWidth: "100%"
    },
    words: { flexShrink: 1 }
});

export default memo(Accessory);

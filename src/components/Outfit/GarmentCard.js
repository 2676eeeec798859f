import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import useTextScale from "@/hooks/useTextScale";
import { useT } from "@/hooks/useWording";

// A longer name wraps, and does not run to the edges of its card.
const NAME_WIDTH = 102;

/** `id` is null for an empty outer slot. With `isRow`, the words stand beside the drawing. */
const GarmentCard = ({ slot, id, isRow }) => {
    const t = useT();
    const name = t(id ? `item.${id}` : "slot.noOuter");
    const maxWidth = NAME_WIDTH * useTextScale();
    const title = <Label kind="note">{t(`slot.${slot}`)}</Label>;
    return (
        <Fact
            label={`${t(`slot.${slot}`)}: ${name}`}
            testID={id ? `item-${id}` : undefined}
            style={[layout.glass, isRow ? [layout.row, layout.padded] : styles.card]}
        >
            {!isRow && title}
            <Garment id={id ?? "none"} size={74} />
            <View style={isRow ? layout.fill : [styles.name, { maxWidth }]}>
                {isRow && title}
                <Label kind="control" style={!isRow && layout.centred}>
                    {name}
                </Label>
            </View>
        </Fact>
    );
};

const styles = StyleSheet.create({
    card: {
        flex: 1,
        alignItems: "center",
        gap: 2,
        paddingHorizontal: 2,
        paddingVertical: 8
    },
    name: { flexGrow: 1, width: "100%", justifyContent: "center" }
});

export default memo(GarmentCard);

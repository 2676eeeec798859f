import { StyleSheet, View } from "react-native";

import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import Garment from "@/components/Garment/Garment";
import { colors } from "@/utils/theme";

/** A large drawing and its name. With `isRow`, the words stand beside the drawing. */
const Tile = ({ drawing, title, name, isRow, style, children, ...props }) => {
    const heading = title && <Label kind="note">{title}</Label>;
    const label = title ? `${title}: ${name}` : name;
    const Box = props.onPress ? Touchable : Fact;
    return (
        <Box
            aria-label={label}
            style={[
                layout.glass,
                isRow ? [layout.row, layout.padded] : styles.tile,
                props.onPress && styles.raised,
                style
            ]}
            {...props}
        >
            {!isRow && heading}
            <Garment id={drawing} size={72} />
            <View style={isRow ? layout.fill : styles.name}>
                {isRow && heading}
                <Label kind="control" style={!isRow && layout.centred}>
                    {name}
                </Label>
            </View>
            {children}
        </Box>
    );
};

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: "center",
        gap: 1,
        paddingHorizontal: 4,
        paddingVertical: 7
    },
    raised: { boxShadow: `inset 0 0 0 1px ${colors.track}` },
    name: { flexGrow: 1, width: "100%", justifyContent: "center" }
});

export default Tile;

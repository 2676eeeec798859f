import { StyleSheet, View } from "react-native";

import Label from "./Label";
import Touchable from "./Touchable";
import layout from "./layout";

/** A line of a list that can be tapped. `children` stand at its end. */
const Row = ({ title, detail, children, style, ...props }) => (
    <Touchable
        style={[layout.row, layout.padded, styles.row, style ?? layout.glass]}
        {...props}
    >
        <View style={layout.fill}>
            <Label>{title}</Label>
            {detail ? <Label kind="note">{detail}</Label> : null}
        </View>
        {children}
    </Touchable>
);

const styles = StyleSheet.create({
    row: { minHeight: 52 }
});

export default Row;

import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

/** SVG paths. Screen readers skip them, since the text beside a drawing says the same. */
const Drawing = ({ layers, ...box }) => (
    <Svg
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
        style={styles.box}
        {...box}
    >
        {layers.map((layer, index) => (
            <Path key={index} {...layer} />
        ))}
    </Svg>
);

const styles = StyleSheet.create({
    // In a browser it would shrink when its row is short of space.
    box: { flexShrink: 0 }
});

export default Drawing;

import Svg, { Path } from "react-native-svg";

/** SVG paths. Screen readers skip them, since the text beside a drawing says the same. */
const Drawing = ({ layers, ...box }) => (
    <Svg strokeLinecap="round" strokeLinejoin="round" aria-hidden {...box}>
        {layers.map((layer, index) => (
            <Path key={index} {...layer} />
        ))}
    </Svg>
);

export default Drawing;

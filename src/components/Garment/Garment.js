import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import drawings from "./drawings";

/** An item's drawing. Screen readers skip it, since the text beside it names the item. */
const Garment = ({ id, size }) => (
    <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
    >
        {drawings[id].map((layer, index) => (
            <Path key={index} {...layer} />
        ))}
    </Svg>
);

export default memo(Garment);

import { memo } from "react";

import drawings from "./drawings";

// Unlike a View, a DOM element shrinks when its row is short of space.
const FIXED_SIZE = { flexShrink: 0 };

/** Plain DOM, so that the web launch does not load react-native-svg. */
const Garment = ({ id, size }) => (
    <svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={FIXED_SIZE}
        aria-hidden
    >
        {drawings[id].map((layer, index) => (
            <path key={index} {...layer} />
        ))}
    </svg>
);

export default memo(Garment);

import { memo } from "react";

import Drawing from "./Drawing";
import drawings from "./drawings";

const Garment = ({ id, size, testID }) => (
    <Drawing
        testID={testID}
        layers={drawings[id]}
        width={size}
        height={size}
        viewBox="0 0 64 64"
    />
);

export default memo(Garment);

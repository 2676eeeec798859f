import { memo, useState } from "react";

import SkyLayer from "./SkyLayer";

/** The full-bleed picture. A new sky fades in over the last. */
const Sky = ({ name }) => {
    const [shown, setShown] = useState({ name, previous: null });
    if (shown.name !== name) setShown({ name, previous: shown.name });

    return [shown.previous, shown.name]
        .filter(Boolean)
        .map((each, index) => <SkyLayer key={each} name={each} fadesIn={index === 1} />);
};

export default memo(Sky);

import { memo, useDeferredValue, useState } from "react";

import FadingSky from "./FadingSky";
import SkyLayer from "./SkyLayer";

/** The full-bleed picture. When it changes, the last one fades away over the new. */
const Sky = ({ name: latest }) => {
    // The fade is slow anyway, so a change of screen does not wait for it.
    const name = useDeferredValue(latest);
    const [shown, setShown] = useState({ name, last: null });
    if (shown.name !== name) setShown({ name, last: shown.name });

    return (
        <>
            <SkyLayer name={name} />
            {shown.last && <FadingSky key={shown.last} name={shown.last} />}
        </>
    );
};

export default memo(Sky);

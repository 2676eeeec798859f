import { useEffect, useState } from "react";

import useAppFonts from "@/hooks/useAppFonts";
import { whenLoaded } from "@/runtime/store";

import Frame from "./Frame";
import Navigator from "./Navigator";
import Upkeep from "./Upkeep";

/** The splash stays until the fonts and the stored state are there. */
const Launch = () => {
    const hasFonts = useAppFonts();
    // False at first even where storage is quick: the router corrects the address of a
    // protected route only if the navigator comes after its own first render.
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => {
        whenLoaded().then(() => setIsLoaded(true));
    }, []);

    if (!hasFonts || !isLoaded) return null;
    return (
        <>
            <Frame>
                <Navigator />
            </Frame>
            <Upkeep />
        </>
    );
};

export default Launch;

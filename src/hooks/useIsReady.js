import { useEffect, useState } from "react";

import { whenLoaded } from "@/runtime/store";

import useAppFonts from "./useAppFonts";

/** True once the fonts and the stored state are there, and never in the first render. */
export default function useIsReady() {
    const hasFonts = useAppFonts();
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => {
        whenLoaded().then(() => setIsLoaded(true));
    }, []);
    return hasFonts && isLoaded;
}

import { useSelector } from "react-redux";

import useAppFonts from "@/hooks/useAppFonts";

import Navigator from "./Navigator";
import Upkeep from "./Upkeep";

/** The splash stays until the fonts and the stored state are there. */
const Launch = () => {
    const hasFonts = useAppFonts();
    const isLoaded = useSelector((state) => state.settings !== null);
    if (!hasFonts || !isLoaded) return null;
    return (
        <>
            <Navigator />
            <Upkeep />
        </>
    );
};

export default Launch;

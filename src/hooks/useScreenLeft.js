import { useEffect } from "react";

import useScreen from "./useScreen";

/** Calls `listener` when another screen comes in front of this one. */
export default function useScreenLeft(listener) {
    const screen = useScreen();
    useEffect(() => screen.addListener("blur", listener), [screen, listener]);
}

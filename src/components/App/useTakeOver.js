import { createContext, use, useLayoutEffect } from "react";

export const TakeOverContext = createContext(() => {});

/** Has a component replace the first look, in the same frame in which it appears. */
export default function useTakeOver() {
    const takeOver = use(TakeOverContext);
    useLayoutEffect(takeOver, [takeOver]);
}

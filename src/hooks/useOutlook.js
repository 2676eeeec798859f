import { lruMemoize } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";

import { locatePresent, outlookFrom } from "@/advice/outlook";
import { selectSnapshot } from "@/state/selectors";

import useClock from "./useClock";

const sharedOutlook = lruMemoize(
    (snapshot, at, hasReading) => outlookFrom(snapshot, { at, hasReading }),
    { maxSize: 2 }
);

/** The active place's weather as seen from now; null when no snapshot covers now. */
export default function useOutlook() {
    const snapshot = useSelector(selectSnapshot);
    return useClock((now) => {
        const present = snapshot && locatePresent(snapshot, now);
        return present && sharedOutlook(snapshot, present.at, present.hasReading);
    });
}

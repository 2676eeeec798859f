import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { chooseCurrentLocation } from "@/state/places/currentLocation";

/** A failure is told only for as long as it is true. */
const problemOf = (outcome, { locationPermission, positionStatus }) => {
    if (outcome === "denied" && locationPermission === "denied")
        return "failure.locationDenied";
    return outcome === "noPosition" && positionStatus !== "found"
        ? "failure.noPosition"
        : null;
};

/** Makes the current location active, and then calls `onChosen` if still on screen. */
export default function useCurrentLocation(onChosen) {
    const dispatch = useDispatch();
    const [outcome, setOutcome] = useState(null);
    const problem = useSelector((state) => problemOf(outcome, state.device));
    const isShown = useRef(true);

    useEffect(() => {
        isShown.current = true;
        return () => {
            isShown.current = false;
        };
    }, []);

    const choose = async () => {
        setOutcome("pending");
        const result = await dispatch(chooseCurrentLocation());
        setOutcome(result);
        if (result === "chosen" && isShown.current) onChosen();
    };

    return { choose, isLocating: outcome === "pending", problem };
}

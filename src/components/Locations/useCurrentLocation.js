import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { chooseCurrentLocation } from "@/state/places/currentLocation";
import { POSITION_TIMEOUT } from "@/utils/position";

/** Makes the current location active, and then calls `onChosen` if still on screen. */
export default function useCurrentLocation(onChosen) {
    const dispatch = useDispatch();
    const [isLocating, setIsLocating] = useState(false);
    const [problem, setProblem] = useState(null);
    const isShown = useRef(true);

    useEffect(() => {
        isShown.current = true;
        return () => {
            isShown.current = false;
        };
    }, []);

    useEffect(() => {
        if (!isLocating) return;
        // A browser's permission request has no end until it has a position.
        const timer = setTimeout(() => {
            setIsLocating(false);
            setProblem("failure.noPosition");
        }, POSITION_TIMEOUT);
        return () => clearTimeout(timer);
    }, [isLocating]);

    const choose = async () => {
        setProblem(null);
        setIsLocating(true);
        const outcome = await dispatch(chooseCurrentLocation());
        setIsLocating(false);
        setProblem(outcome);
        if (!outcome && isShown.current) onChosen();
    };

    return { choose, isLocating, problem };
}

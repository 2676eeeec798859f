import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { openingRoute } from "@/hooks/useOpeningDay";
import { selectPlaceZone } from "@/state/selectors";
import { wasLinkedSince } from "@/utils/links";

const Opening = () => {
    const zone = useSelector(selectPlaceZone);
    const [openedAt] = useState(Date.now);
    // Decided on focus: the tap that launched the app is heard after the first render.
    useFocusEffect(
        useCallback(() => {
            const isLinked = wasLinkedSince(openedAt);
            router.replace(isLinked ? "/today" : openingRoute(openedAt, zone));
        }, [openedAt, zone])
    );
    return null;
};

export default Opening;

import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSelector } from "react-redux";

import { isEveningAt } from "@/advice/dayOverview";
import { selectPlaceZone } from "@/state/selectors";
import { onResume } from "@/utils/appEvents";
import { wasLinkedSince } from "@/utils/links";
import { dateOf, toLocalTime } from "@/utils/time";

export const openingRoute = (instant, zone) =>
    isEveningAt(toLocalTime(instant, zone)) ? "/tomorrow" : "/today";

const partOfDay = (instant, zone) =>
    dateOf(toLocalTime(instant, zone)) + openingRoute(instant, zone);

/** Opens afresh on a return from the background across 18:00 or midnight. */
export default function useOpeningDay(route, onReopen) {
    const zone = useSelector(selectPlaceZone);
    useFocusEffect(
        useCallback(
            () =>
                onResume((leftAt) => {
                    const now = Date.now();
                    if (partOfDay(leftAt, zone) === partOfDay(now, zone)) return;
                    onReopen();
                    const opening = openingRoute(now, zone);
                    if (opening !== route && !wasLinkedSince(leftAt))
                        router.replace(opening);
                }),
            [zone, route, onReopen]
        )
    );
}

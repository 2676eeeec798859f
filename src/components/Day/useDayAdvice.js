import { useMemo } from "react";
import { useSelector } from "react-redux";

import { dayOf } from "@/advice/day";
import { firstOutfit, hourOutfit, nowOutfit, periodOutfit } from "@/advice/outfits";
import { next24Hours } from "@/advice/strip";
import { selectWearer } from "@/state/selectors";

/**
 * A day, its `first` outfit, its strip's `hours`, and the outfit `shown` for `choice`: a
 * `{ period }`, an hour's instant `{ at }`, or `{}` for the first tab. Null with no outlook.
 */
export default function useDayAdvice(outlook, date, followsNow, choice) {
    const wearer = useSelector(selectWearer);
    const hours = useMemo(
        () => outlook && (followsNow ? next24Hours(outlook) : outlook.hoursOn(date)),
        [outlook, date, followsNow]
    );
    const advice = useMemo(() => {
        if (!outlook) return null;
        const day = dayOf(outlook, date, wearer);
        return { day, first: firstOutfit(day), hours };
    }, [outlook, date, wearer, hours]);
    if (!advice) return null;

    const { day, first } = advice;
    if (choice.period)
        return { ...advice, tab: choice.period, shown: periodOutfit(day, choice.period) };

    // An hour that has left the strip gives way to the first tab.
    const hour = hours.find(({ at }) => at === choice.at);
    if (!hour) return { ...advice, tab: day.showsNow ? "now" : "day", shown: first };
    return {
        ...advice,
        hour,
        shown: hour === outlook.present ? nowOutfit(day) : hourOutfit(day, hour)
    };
}

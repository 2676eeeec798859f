import { useMemo } from "react";
import { useSelector } from "react-redux";

import { dayOf, swingOf } from "@/advice/dayOverview";
import { allDayOutfit, hourOutfit, nowOutfit, periodOutfit } from "@/advice/outfits";
import { next24Hours } from "@/advice/strip";
import { selectSettings } from "@/state/selectors";

/** A day, and the outfit to show of it. `choice` is a tab's name or an hour's instant. */
export default function useDayAdvice(outlook, date, first, choice) {
    const settings = useSelector(selectSettings);

    const advice = useMemo(() => {
        const isNow = first === "now";
        const day = dayOf(outlook, date, settings);
        return {
            day,
            outfit: isNow ? nowOutfit(day) : allDayOutfit(day),
            swing: swingOf(day),
            hours: isNow ? next24Hours(outlook) : day.hours
        };
    }, [outlook, date, first, settings]);

    if (typeof choice === "string" && choice !== first) {
        return { ...advice, chosen: choice, shown: periodOutfit(advice.day, choice) };
    }
    // An hour that has left the strip gives way to the first tab.
    const hour = advice.hours.find(({ at }) => at === choice);
    return hour
        ? { ...advice, chosen: choice, shown: hourOutfit(outlook, hour, settings) }
        : { ...advice, chosen: first, shown: advice.outfit };
}

import { useMemo } from "react";
import { useSelector } from "react-redux";

import { dayOf, swingOf } from "@/advice/dayOverview";
import { oneChange } from "@/advice/oneChange";
import { allDayOutfit, hourOutfit, nowOutfit, periodOutfit } from "@/advice/outfits";
import { dayPlan } from "@/advice/plan";
import { next24Hours, stripOf } from "@/advice/strip";
import { selectSettings } from "@/state/selectors";

/** All that a day's screen shows. `choice` is a tab's name or an hour's instant. */
export default function useDayAdvice(outlook, date, first, choice) {
    const settings = useSelector(selectSettings);

    const advice = useMemo(() => {
        const isNow = first === "now";
        const day = dayOf(outlook, date, settings);
        const outfit = isNow ? nowOutfit(day) : allDayOutfit(day);
        const steps = outfit ? dayPlan(day, outfit) : [];
        return {
            day,
            outfit,
            steps,
            swing: swingOf(day),
            change: isNow ? oneChange(day, outfit) : null,
            strip: stripOf(isNow ? next24Hours(outlook) : day.hours, steps, outlook)
        };
    }, [outlook, date, first, settings]);

    if (typeof choice === "string" && choice !== first) {
        return { ...advice, chosen: choice, shown: periodOutfit(advice.day, choice) };
    }
    // An hour that has left the strip gives way to the first tab.
    const hour = advice.strip.find((cell) => cell.hour.at === choice)?.hour;
    return hour
        ? { ...advice, chosen: choice, shown: hourOutfit(outlook, hour, settings) }
        : { ...advice, chosen: first, shown: advice.outfit };
}

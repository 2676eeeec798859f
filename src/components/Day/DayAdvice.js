import { useMemo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { dayOf } from "@/advice/day";
import { firstOutfit, hourOutfit, nowOutfit, periodOutfit } from "@/advice/outfits";
import { next24Hours } from "@/advice/strip";
import layout from "@/components/Common/layout";
import HourStrip from "@/components/Hours/HourStrip";
import Plan from "@/components/Hours/Plan";
import useAfterPaint from "@/hooks/useAfterPaint";
import { selectWearer } from "@/state/selectors";

import DayHeader from "./DayHeader";
import PeriodRows from "./PeriodRows";
import PeriodTabs from "./PeriodTabs";
import ShownOutfit from "./ShownOutfit";
import useChoice from "./useChoice";

const outfitFor = (day, first, period, hour) => {
    if (period) return periodOutfit(day, period);
    if (!hour) return first;
    return hour === day.outlook.present ? nowOutfit(day) : hourOutfit(day, hour);
};

/** A day from its header to its strip, and the period or hour that is chosen in it. */
const DayAdvice = ({ outlook, date, isDetail, page }) => {
    const wearer = useSelector(selectWearer);
    const followsNow = !isDetail && date === outlook.today;
    const day = useMemo(() => dayOf(outlook, date, wearer), [outlook, date, wearer]);
    const first = useMemo(() => firstOutfit(day), [day]);
    const hours = useMemo(
        () => (followsNow ? next24Hours(outlook) : outlook.hoursOn(date)),
        [outlook, date, followsNow]
    );
    const { choice, choose, heldStyle, onLayout } = useChoice(page);
    // An hour that has left the strip gives way to the first tab.
    const hour = hours.find(({ at }) => at === choice.at);
    // The outfit is what people came for: the rest follows a frame later.
    const hasPainted = useAfterPaint();

    return (
        <>
            <DayHeader day={day} followsNow={followsNow} />
            {!isDetail && (
                <PeriodTabs
                    day={day}
                    period={choice.period}
                    hasHour={Boolean(hour)}
                    onChoose={choose}
                />
            )}
            <View style={[layout.stack, heldStyle]} onLayout={onLayout}>
                <ShownOutfit
                    day={day}
                    outfit={outfitFor(day, first, choice.period, hour)}
                    hour={hour}
                    onBack={() => choose({})}
                />
                {hasPainted && isDetail && <PeriodRows day={day} />}
                {hasPainted && first && <Plan outfit={first} />}
            </View>
            {hasPainted && hours.length > 0 && (
                <HourStrip
                    outlook={outlook}
                    hours={hours}
                    opensAtHour={followsNow ? 0 : wearer.leaveHour}
                    returns={choice.returns}
                    chosen={hour}
                    onChoose={choose}
                />
            )}
        </>
    );
};

export default DayAdvice;

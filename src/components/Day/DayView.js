import { useCallback } from "react";
import { View } from "react-native";

import layout from "@/components/Common/layout";
import DayHours from "@/components/Hours/DayHours";
import SeasonBanner from "@/components/Outfit/SeasonBanner";
import useAfterPaint from "@/hooks/useAfterPaint";

import DayHeader from "./DayHeader";
import PeriodColumns from "./PeriodColumns";
import PeriodTabs from "./PeriodTabs";
import ShownOutfit from "./ShownOutfit";
import useDayAdvice from "./useDayAdvice";

/** The body of Today, Tomorrow and, with `isDetail`, Day Detail. */
const DayView = ({ outlook, date, first, isDetail, choice, onChoose, cards }) => {
    const advice = useDayAdvice(outlook, date, first, choice);
    const { day, chosen } = advice;
    const { reveal, onLayout } = cards;
    // The outfit is what people came for: the rest follows a frame later.
    const hasPainted = useAfterPaint();
    const chooseHour = useCallback(
        (at) => {
            onChoose(at);
            reveal();
        },
        [onChoose, reveal]
    );

    return (
        <>
            <DayHeader outlook={outlook} date={date} isNow={first === "now"} />
            {!isDetail && (
                <PeriodTabs day={day} first={first} chosen={chosen} onChoose={onChoose} />
            )}
            <View style={layout.stack} onLayout={onLayout}>
                <ShownOutfit
                    outfit={advice.shown}
                    swing={advice.swing}
                    first={first}
                    onBack={() => onChoose(first)}
                />
            </View>
            {day.seasons.map((season) => (
                <SeasonBanner key={season.id} season={season} />
            ))}
            {hasPainted && (
                <DayHours
                    day={day}
                    outfit={advice.outfit}
                    hours={advice.hours}
                    chosen={chosen}
                    onChoose={chooseHour}
                >
                    {isDetail && <PeriodColumns day={day} />}
                </DayHours>
            )}
        </>
    );
};

export default DayView;

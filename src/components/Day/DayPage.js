import { useMemo } from "react";
import { View } from "react-native";

import layout from "@/components/Common/layout";
import HourStrip from "@/components/Hours/HourStrip";
import Plan from "@/components/Hours/Plan";
import WeatherPage from "@/components/Weather/WeatherPage";
import useAfterPaint from "@/hooks/useAfterPaint";

import DayHeader from "./DayHeader";
import DayName from "./DayName";
import PeriodRows from "./PeriodRows";
import PeriodTabs from "./PeriodTabs";
import ShownOutfit from "./ShownOutfit";
import useDayAdvice from "./useDayAdvice";
import useSteadyLayout from "./useSteadyLayout";

/** Today, Tomorrow and, with `onBack`, Day Detail. */
const DayPage = ({ outlook, date, choice, onChoose, onBack }) => {
    const isDetail = Boolean(onBack);
    const today = outlook?.today;
    const followsNow = !isDetail && date === today;
    const advice = useDayAdvice(outlook, date, followsNow, choice);
    const { choose, page, adviceStyle, onAdviceLayout } = useSteadyLayout(
        choice,
        onChoose
    );
    const name = useMemo(
        () => today && <DayName date={date} today={today} />,
        [date, today]
    );
    // The outfit is what people came for: the rest follows a frame later.
    const hasPainted = useAfterPaint();
    if (!advice) return <WeatherPage onBack={onBack} ref={page} />;

    const { day, first, hours, tab, hour, shown } = advice;
    return (
        <WeatherPage aside={name} onBack={onBack} ref={page}>
            <DayHeader day={day} followsNow={followsNow} />
            {!isDetail && <PeriodTabs day={day} chosen={tab} onChoose={choose} />}
            <View style={[layout.stack, adviceStyle]} onLayout={onAdviceLayout}>
                <ShownOutfit
                    day={day}
                    outfit={shown}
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
                    opensAtHour={followsNow ? 0 : day.wearer.leaveHour}
                    choice={choice}
                    onChoose={choose}
                />
            )}
        </WeatherPage>
    );
};

export default DayPage;

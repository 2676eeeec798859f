import { useCallback, useState } from "react";

import useOpeningDay from "@/hooks/useOpeningDay";
import useOutlook from "@/hooks/useOutlook";
import { addDays } from "@/utils/time";

import DayPage from "./DayPage";

const DayTab = ({ route, daysAhead }) => {
    const outlook = useOutlook();
    const [choice, setChoice] = useState(null);
    useOpeningDay(
        route,
        useCallback(() => setChoice(null), [])
    );
    return (
        <DayPage
            outlook={outlook}
            date={outlook && addDays(outlook.today, daysAhead)}
            first={daysAhead ? "day" : "now"}
            choice={choice}
            onChoose={setChoice}
        />
    );
};

export default DayTab;

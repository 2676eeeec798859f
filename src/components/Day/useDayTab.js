import { useCallback, useState } from "react";

import useOpeningDay from "@/hooks/useOpeningDay";
import useOutlook from "@/hooks/useOutlook";
import { addDays } from "@/utils/time";

/** The props of a tab's DayPage. Its choice is cleared when the app opens afresh. */
export default function useDayTab(route, daysAhead) {
    const outlook = useOutlook();
    const [choice, onChoose] = useState({});
    useOpeningDay(
        route,
        useCallback(() => onChoose({}), [])
    );
    return {
        outlook,
        date: outlook && addDays(outlook.today, daysAhead),
        choice,
        onChoose
    };
}

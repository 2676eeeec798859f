import { useReducer } from "react";

import useOpeningDay from "@/hooks/useOpeningDay";
import useOutlook from "@/hooks/useOutlook";
import { addDays } from "@/utils/time";

/** The props of a tab's DayPage. `visit` counts the times that it was opened afresh. */
export default function useDayTab(route, daysAhead) {
    const outlook = useOutlook();
    const [visit, reopen] = useReducer((count) => count + 1, 0);
    useOpeningDay(route, reopen);
    return { outlook, date: outlook && addDays(outlook.today, daysAhead), visit };
}

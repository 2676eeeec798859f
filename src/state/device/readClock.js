import { getLocales } from "expo-localization";

import readPhoneClock from "@/utils/phoneClock";
import { isKnownZone, zoneWithOffset } from "@/utils/time";

// Regions that write the month before the day.
const MONTH_FIRST = "US PR GU AS VI MP CA PH KR JP CN TW".split(" ");

export default function readClock() {
    const { timeZone, uses24Hours } = readPhoneClock();
    // Android can report a bare offset such as "GMT+09:00", which names no zone.
    const phoneZone = isKnownZone(timeZone)
        ? timeZone
        : zoneWithOffset(new Date().getTimezoneOffset(), Date.now());
    const isMonthFirst = MONTH_FIRST.includes(getLocales()[0].regionCode);
    return { phoneZone, uses24Hours, isMonthFirst };
}

import { getCalendars } from "expo-localization";

export default function readPhoneClock() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { timeZone, uses24Hours: uses24hourClock ?? true };
}

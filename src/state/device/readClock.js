import readPhoneClock from "@/utils/phoneClock";
import { isKnownZone, zoneWithOffset } from "@/utils/time";

export default function readClock() {
    const { timeZone, uses24Hours } = readPhoneClock();
    // Android can report a bare offset such as "GMT+09:00", which names no zone.
    const phoneZone = isKnownZone(timeZone)
        ? timeZone
        : zoneWithOffset(new Date().getTimezoneOffset(), Date.now());
    return { phoneZone, uses24Hours };
}

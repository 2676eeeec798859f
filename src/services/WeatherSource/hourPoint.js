import { precipTypeOf } from "@/advice/precipitation";
import { hourOf } from "@/utils/time";

/** An HourPoint from a local time and its readings, where unknown ones are null. */
export default function hourPoint(time, readings) {
    const { tempC, feelsLikeC, uv, precipProb, windKph, code, isDay } = readings;
    return {
        time,
        tempC,
        feelsLikeC: feelsLikeC ?? tempC,
        uv,
        precipProb,
        precipType: precipTypeOf(readings),
        windKph,
        code,
        isDay: isDay ?? (hourOf(time) >= 6 && hourOf(time) < 18)
    };
}

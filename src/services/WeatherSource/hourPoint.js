import { WET_CHANCE } from "@/advice/conditions";
import { hourOf } from "@/utils/time";

// WMO weather codes.
const WET_CODES = {
    rain: [51, 53, 55, 61, 63, 65, 80, 81, 82, 95, 96, 99],
    mix: [56, 57, 66, 67],
    snow: [71, 73, 75, 77, 85, 86]
};

const precipTypeOf = ({ code, precipProb, tempC }) => {
    const byCode = Object.keys(WET_CODES).find((type) => WET_CODES[type].includes(code));
    if (byCode) return byCode;
    // Chance and code come from different models, so a likely shower can have a dry code.
    if (precipProb === null || precipProb < WET_CHANCE) return "none";
    if (tempC <= 0) return "snow";
    return tempC <= 2 ? "mix" : "rain";
};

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

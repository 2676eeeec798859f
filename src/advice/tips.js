import { dateOf } from "@/utils/time";

import { carries } from "./accessories";
import {
    isDangerouslyCold,
    isDangerouslyHot,
    isGale,
    isThundery,
    isWet,
    isWetWith,
    isWindy,
    needsShade
} from "./conditions";
import { isWaking } from "./days";
import { hasTyphoons } from "./seasons";
import { firstSpell, runsOf } from "./spells";
import { mainItem } from "./wardrobe";

const galeKey = (outfit, seasons) => {
    if (carries(outfit, "raincoat")) return "galeRaincoat";
    if (hasTyphoons(seasons)) return "galeTyphoon";
    return carries(outfit, "umbrella") ? "galeUmbrella" : "gale";
};

const sunKey = (outfit) => (carries(outfit, "hat") ? "sunHat" : "sun");
const windKey = (outfit) => (outfit.outer ? "windOuter" : "wind");

/** In order of importance: the first that any hour meets gives the tip. */
const WEATHER_TIPS = [
    { kind: "gale", test: isGale, key: galeKey },
    { kind: "thunder", test: isThundery },
    { kind: "ice", test: isWetWith("mix") },
    { kind: "heat", test: isDangerouslyHot },
    { kind: "cold", test: isDangerouslyCold },
    { kind: "snow", test: isWetWith("snow") },
    { kind: "rain", test: isWetWith("rain") },
    { kind: "sun", test: needsShade, key: sunKey },
    { kind: "wind", test: isWindy, key: windKey }
];

/**
 * The tip on the weather of `hours`, or null when it is unremarkable. A tip is
 * `{ kind, key }` with the spell, item or period that its sentence names.
 */
export const weatherTip = (outfit, hours, { outlook, seasons }) => {
    const rule = WEATHER_TIPS.find(({ test }) => hours.some(test));
    if (!rule) return null;

    const { kind, test } = rule;
    const key = rule.key?.(outfit, seasons) ?? kind;
    // A spell is told whole, even where it reaches past the period or hour at hand.
    const [start, end] = [hours[0], hours.at(-1)];
    const day = outlook
        .hoursLeftOn(dateOf(start.time))
        .filter((hour) => isWaking(hour) || hour.at >= start.at);
    const runs = runsOf(day, test).filter(
        (run) => run[0].at <= end.at && run.at(-1).at >= start.at
    );
    const spell = firstSpell(runs, test, outlook);
    const isDryNow = start === outlook.present && !isWet(start);
    return { kind, key, spell, isDryNow };
};

export const bandTip = (outfit) => ({
    kind: "band",
    key: `band.${carries(outfit, "thermals") ? "thermals" : mainItem(outfit)}`
});

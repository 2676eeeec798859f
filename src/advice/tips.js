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

/**
 * In order of importance: the first that any hour meets gives the tip. A wet one `spans`
 * its whole wet spell, so that nobody takes the end of the thunder for that of the rain.
 */
const WEATHER_TIPS = [
    { kind: "gale", test: isGale, key: galeKey },
    { kind: "thunder", test: isThundery, spans: isWet },
    { kind: "ice", test: isWetWith("mix"), spans: isWet },
    { kind: "heat", test: isDangerouslyHot },
    { kind: "cold", test: isDangerouslyCold },
    { kind: "snow", test: isWetWith("snow"), spans: isWet },
    { kind: "rain", test: isWetWith("rain"), spans: isWet },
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

    const { kind, test, spans = test } = rule;
    // A spell is told whole, even where it reaches past the period or hour at hand.
    const [start, end] = [hours[0], hours.at(-1)];
    const day = outlook
        .hoursLeftOn(dateOf(start.time))
        .filter((hour) => isWaking(hour) || hour.at >= start.at);
    const runs = runsOf(day, spans).filter((run) =>
        run.some((hour) => start.at <= hour.at && hour.at <= end.at && test(hour))
    );
    const key =
        rule.key?.(outfit, seasons) ?? (runs[0].every(test) ? kind : `atTimes.${kind}`);
    const spell = firstSpell(runs, spans, outlook);
    const isDryNow = start === outlook.present && !isWet(start);
    return { kind, key, spell, isDryNow };
};

export const bandTip = (outfit) => ({
    kind: "band",
    key: `band.${carries(outfit, "thermals") ? "thermals" : mainItem(outfit)}`
});

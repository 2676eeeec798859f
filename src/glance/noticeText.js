import { carriedFor, rainCoverOf } from "@/advice/accessories";
import { rangeOf } from "@/advice/calendar";
import { dayOf, shiftAheadOf } from "@/advice/day";
import { firstOutfit } from "@/advice/outfits";
import { outlookAt } from "@/advice/outlook";
import { seasonStartingOn } from "@/advice/seasons";
import { tipOf } from "@/advice/tips";
import { garmentsOf } from "@/advice/wardrobe";
import { openingDay } from "@/advice/wearer";
import { tipText } from "@/i18n/tipWords";
import { HOUR, addDays, dateOf, toLocalTime } from "@/utils/time";

const OLD_AFTER = 24 * HOUR;

const dotted = (parts) => parts.filter(Boolean).join(" · ");

const dayToTell = (outlook, wearer) => {
    const daysAhead = openingDay(outlook.present.time, wearer) === "today" ? 0 : 1;
    const day = dayOf(outlook, addDays(outlook.today, daysAhead), wearer);
    return day.isStillOut ? shiftAheadOf(day) : day;
};

const remindersOf = (outfit) =>
    [
        rainCoverOf(outfit),
        carriedFor(outfit, "wet").includes("boots") && "warmGear",
        ...carriedFor(outfit, "underfoot")
    ].filter(Boolean);

const outfitLine = (words, outfit) => {
    const { isToday, outlook, hoursOut } = outfit.day;
    const { tempC, feelsLikeC } = isToday ? outlook.present : hoursOut[0];
    return dotted([
        words.t("notice.temperature", {
            temp: words.temp(tempC),
            feels: words.temp(feelsLikeC)
        }),
        words.items([...garmentsOf(outfit), ...carriedFor(outfit, "cold")]),
        ...remindersOf(outfit).map((key) => words.t(`notice.${key}`))
    ]);
};

const tipLine = (words, outfit) => {
    const tip = tipOf(outfit);
    if (!tip.isBand) return tipText(words, tip, outfit.day);
    const season = seasonStartingOn(outfit.day);
    return season && words.t(`season.starts.${season.id}`);
};

const ageLine = (words, { fetchedAt, timezone }, at) => {
    const fetched = Date.parse(fetchedAt);
    if (at - fetched <= OLD_AFTER) return null;
    return words.t("notice.old", {
        day: words.date(dateOf(toLocalTime(fetched, timezone)), "weekday")
    });
};

/**
 * The `title` and `body` of a notice that fires at the instant `at`, and the `date` at
 * the place that it speaks of. Null when the snapshot cannot serve that morning.
 */
export default function noticeText({ snapshot, wearer, words, placeName }, at) {
    const outlook = snapshot && outlookAt(snapshot, at);
    const outfit = outlook && firstOutfit(dayToTell(outlook, wearer));
    if (!outfit) return null;
    const { date, hours } = outfit.day;
    return {
        date,
        title: dotted([
            words.dayName(date, outlook.today),
            placeName,
            words.range(...rangeOf(hours, "tempC")),
            snapshot.source === "sample" && words.t("source.sample")
        ]),
        body: [
            outfitLine(words, outfit),
            tipLine(words, outfit),
            ageLine(words, snapshot, at)
        ]
            .filter(Boolean)
            .join("\n")
    };
}

import { carries } from "@/advice/accessories";
import { dayOf } from "@/advice/dayOverview";
import { oneChange } from "@/advice/oneChange";
import { nowOutfit } from "@/advice/outfits";
import { seasonStartingOn } from "@/advice/seasons";
import { garmentsOf } from "@/advice/wardrobe";
import { changeText, tipText } from "@/i18n/adviceWords";

const REMINDERS = { umbrella: "umbrella", raincoat: "raincoat", boots: "warmGear" };
const WARNINGS = ["gale", "wind", "thunder", "ice", "heat", "cold"];

const secondLine = (words, day, outfit, settings) => {
    if (WARNINGS.includes(outfit.tip.kind)) return tipText(words, outfit.tip);
    const season = seasonStartingOn(day.date, settings);
    if (season) return words.t(`season.starts.${season.id}`);
    const change = oneChange(day, outfit);
    return change && changeText(words, change);
};

/** "12° / feels 9° · Coat, knit, jeans · Bring an umbrella", and at most one line more. */
export default function noticeBody(words, outlook, settings) {
    const day = dayOf(outlook, outlook.today, settings);
    const outfit = nowOutfit(day);
    const firstLine = [
        words.t("notice.temperature", {
            temp: words.temp(outlook.present.tempC),
            feels: words.temp(outlook.present.feelsLikeC)
        }),
        words.items(garmentsOf(outfit)),
        ...Object.entries(REMINDERS)
            .filter(([id]) => carries(outfit, id))
            .map(([, key]) => words.t(`notice.${key}`))
    ].join(" · ");
    return [firstLine, secondLine(words, day, outfit, settings)]
        .filter(Boolean)
        .join("\n");
}

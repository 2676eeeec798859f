import { dayOf } from "@/advice/day";
import { firstOutfit } from "@/advice/outfits";
import { outlookAt } from "@/advice/outlook";
import { garmentsOf } from "@/advice/wardrobe";
import { weekRows } from "@/advice/week";
import { MINUTE, addDays, hourOf } from "@/utils/time";

import { daysOf, forEveryWeek } from "@test/generatedWeather";
import { sceneOf } from "@test/weather";

import noticeText from "./noticeText";
import buildTimeline from "./timeline";

const clothesOn = (day) => {
    const outfit = firstOutfit(day);
    return outfit && garmentsOf(outfit);
};

test("from the end of yesterday's outing to the end of the leaving hour, Today is what Tomorrow showed", () => {
    forEveryWeek((week) => {
        const [, tomorrow] = daysOf(week);
        const { leaveHour, homeHour } = week.settings;
        const from = homeHour < leaveHour ? homeHour : 0;
        const waiting = tomorrow.hours.filter(
            ({ time }) => from <= hourOf(time) && hourOf(time) <= leaveHour
        );
        // Where the clocks go back, the leaving hour has ended once before it comes again.
        for (const { at } of waiting.filter(
            (hour) => !(hour.at > tomorrow.outing[0]?.at)
        )) {
            const today = dayOf(
                outlookAt(week.snapshot, at + 59 * MINUTE),
                tomorrow.date,
                tomorrow.wearer
            );
            expect([today.isToday, clothesOn(today)]).toEqual([
                true,
                clothesOn(tomorrow)
            ]);
        }
    });
});

test("at one moment, the tabs, rows, widgets, watch and notice name the same clothes for an outing", () => {
    forEveryWeek(
        (week) => {
            const { snapshot, settings, outlook, now } = week;
            const scene = sceneOf(snapshot, settings);
            const days = daysOf(week);
            const tabs = days.map(clothesOn);
            expect(
                weekRows(outlook, scene.wearer).map(
                    ({ outfit }) => outfit && garmentsOf(outfit)
                )
            ).toEqual(tabs);

            const [{ outfit, item }] = buildTimeline(scene, now);
            const names = (tabs[0] ?? []).map(scene.words.item);
            expect(outfit.slice(0, names.length).map((each) => each.item)).toEqual(names);
            expect(item).toBe(names[0] ?? "");

            const notice = noticeText(scene, now);
            // During yesterday's outing, the notice is about the shift ahead.
            if (!notice || days[0].isStillOut) return;
            const clothes = tabs[notice.date === addDays(outlook.today, 1) ? 1 : 0];
            expect(notice.body).toContain(` · ${scene.words.items(clothes)}`);
        },
        { numRuns: 80 }
    );
});

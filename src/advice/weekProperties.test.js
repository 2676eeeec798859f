import { weekText } from "@/i18n/weekWords";

import { forEveryWeek } from "@test/generatedWeather";
import { isWet, rounded } from "@test/rules";
import { accessoryIds, wordingOf } from "@test/weather";

import { outlookAt } from "./outlook";
import { wearerOf } from "./wearer";
import { weekRows } from "./week";
import { weekSummary } from "./weekSummary";

const DAY = 86_400_000;
const WEEKDAYS = "sunday monday tuesday wednesday thursday friday saturday".split(" ");

const rowsOf = ({ outlook, settings }) => weekRows(outlook, wearerOf(settings));
const nameOf = ({ date }, index) =>
    ["today", "tomorrow"][index] ?? WEEKDAYS[new Date(date).getUTCDay()];

const summaryOf = (week) => {
    const summary = weekSummary(rowsOf(week));
    return summary
        ? weekText(wordingOf(), summary, week.outlook.today).toLowerCase()
        : "";
};

test("there are five rows, a day apart, from the present hour's date", () => {
    forEveryWeek((week) => {
        const { outlook, snapshot } = week;
        const today = new Date(outlook.present.at).toLocaleDateString("sv", {
            timeZone: snapshot.timezone
        });
        const days = rowsOf(week).map(
            ({ date }) => (Date.parse(date) - Date.parse(today)) / DAY
        );
        expect(days).toEqual([0, 1, 2, 3, 4]);
    });
});

test("a row's icon and its rain gear agree", () => {
    forEveryWeek((week) => {
        for (const { outfit, sky } of rowsOf(week).filter((row) => row.outfit)) {
            const gear = accessoryIds(outfit).join();
            if (/snow|mix/.test(sky.condition)) expect(gear).toContain("boots");
            if (sky.condition !== "snow")
                expect(/umbrella|raincoat/.test(gear)).toBe(
                    /rain|thunder|mix/.test(sky.condition)
                );
        }
    });
});

test("a week is steady exactly when its outings are under 5° apart, and a named change is true", () => {
    forEveryWeek((week) => {
        const days = rowsOf(week).map(({ day, outfit }, index) => ({
            name: nameOf(day, index),
            feels:
                outfit &&
                rounded(
                    day.outing.reduce((sum, hour) => sum + hour.feelsLikeC, 0) /
                        day.outing.length
                )
        }));
        const means = days.map(({ feels }) => feels).filter(Number.isFinite);
        const text = summaryOf(week);
        expect(text.includes("steady")).toBe(
            means.length > 0 && Math.max(...means) - Math.min(...means) < 5
        );
        for (const [, name, degrees, way] of text.matchAll(
            /(\w+) is (\d+)° (warmer|colder)/g
        )) {
            const index = days.findIndex((day) => day.name === name);
            expect(days[index].feels - days[index - 1].feels).toBe(
                way === "warmer" ? +degrees : -degrees
            );
        }
    });
});

test("a week is called dry only if no hour ahead in its five days is wet", () => {
    let dryWeeks = 0;
    forEveryWeek((week) => {
        // Generated weeks are wet throughout, so all but one hour in 80 is dried out.
        const hourly = week.snapshot.hourly.map((hour, index) =>
            index % 80 === week.now % 79 ? hour : { ...hour, precipProb: 0 }
        );
        const outlook = outlookAt({ ...week.snapshot, hourly }, week.now);
        const ahead = rowsOf({ ...week, outlook }).flatMap(({ date }) =>
            outlook.hoursLeftOn(date)
        );
        const text = summaryOf({ ...week, outlook });
        if (text.includes("no rain or snow")) dryWeeks += 1;
        if (ahead.some(isWet))
            expect(text).toMatch(/(?<!no )rain|(?<!or )snow|sleet|ice/);
        if (ahead.some(isWet)) expect(text).not.toContain("no rain or snow");
    });
    expect(dryWeeks).toBeGreaterThan(0);
});

import hourPoint from "@/services/WeatherSource/hourPoint";

import {
    RAIN,
    SETTINGS,
    accessoryIds,
    during,
    feels,
    inSeoul,
    outlookOf,
    placeIn,
    snapshotOf
} from "@test/weather";

import { dayOf } from "./day";
import { nowOutfit, periodOutfit } from "./outfits";
import { isStale, outlookAt } from "./outlook";
import { openingDay, wearerOf } from "./wearer";
import { weekRows } from "./week";

const WEARER = wearerOf(SETTINGS);
const at = (...time) => Date.parse(inSeoul(...time));
const todayOf = (outlook) => dayOf(outlook, outlook.today, WEARER);
const datesOf = (outlook) => weekRows(outlook, WEARER).map(({ date }) => date);

/** Fetched at 09:20, with a reading that differs from the hour's forecast. */
const withReading = (reading, weather) => {
    const { current, ...snapshot } = snapshotOf(inSeoul("09:20"), weather);
    return { ...snapshot, current: hourPoint(current.time, { ...current, ...reading }) };
};

describe("Now", () => {
    test.each([
        ["09:20", 9],
        ["09:59", 9],
        ["10:00", 15],
        ["09:19", 15]
    ])(
        "at %s feels like %d°: the reading speaks for its own hour",
        (clock, feelsLikeC) => {
            const { present } = outlookAt(withReading({ feelsLikeC: 9 }), at(clock));
            expect(present).toMatchObject({
                feelsLikeC,
                time: inSeoul(`${clock.slice(0, 2)}:00`)
            });
        }
    );

    test("is filled in from the present hour", () => {
        const forecast = { uv: 7, windKph: 35, precipProb: 20, code: 2 };
        const snapshot = withReading(
            { uv: null, windKph: null, precipProb: null, code: null },
            () => forecast
        );
        expect(outlookAt(snapshot, at("09:30")).present).toMatchObject(forecast);
    });

    test("stands in for the present hour in its period", () => {
        const outlook = outlookAt(withReading({ feelsLikeC: 3, ...RAIN }), at("09:30"));
        const morning = periodOutfit(todayOf(outlook), "morning");
        expect([morning.effTempC, accessoryIds(morning)]).toEqual([13, ["umbrella"]]);
    });

    test("when dry does not hide the present hour's rain", () => {
        const snapshot = withReading({ precipProb: 5, code: 1 }, during([9, 9, RAIN]));
        const outfit = nowOutfit(todayOf(outlookAt(snapshot, at("09:30"))));
        expect(accessoryIds(outfit)).toEqual(["umbrella"]);
    });

    test("does not carry its rain into the next hour", () => {
        const snapshot = snapshotOf(inSeoul("09:50"), during([0, 9, RAIN]));
        expect(
            accessoryIds(nowOutfit(todayOf(outlookAt(snapshot, at("10:15")))))
        ).toEqual([]);
    });

    test("covers a missing hour only while the reading lives", () => {
        const snapshot = withReading({ feelsLikeC: 9 }, during([9, 10, null]));
        expect(outlookAt(snapshot, at("09:50")).present.feelsLikeC).toBe(9);
        expect(outlookAt(snapshot, at("10:00"))).toBeNull();
    });
});

describe("a cached snapshot", () => {
    const snapshot = snapshotOf(inSeoul("23:00", "2026-11-12"), during(feels(7, 7, 7)));

    test.each([
        ["05:00", false],
        ["05:01", true]
    ])("from 23:00 is stale at %s: %p", (clock, expected) => {
        expect(isStale(snapshot, at(clock, "2026-11-13"))).toBe(expected);
    });

    test("from Thursday night gives Friday's outfit and five rows from Friday", () => {
        const outlook = outlookAt(snapshot, at("07:00", "2026-11-13"));
        expect(nowOutfit(todayOf(outlook)).outer).toBe("heavyCoat");
        expect(datesOf(outlook)).toEqual(
            [13, 14, 15, 16, 17].map((day) => `2026-11-${day}`)
        );
        expect(weekRows(outlook, WEARER)[4].outfit.outer).toBe("heavyCoat");
    });

    test("counts only while it covers the present", () => {
        expect(outlookAt(snapshot, at("23:59", "2026-11-10"))).toBeNull();
        expect(outlookAt(snapshot, at("23:59", "2026-11-19")).today).toBe("2026-11-19");
        expect(outlookAt(snapshot, at("00:00", "2026-11-20"))).toBeNull();
    });
});

describe("the place's clock", () => {
    test("makes it the morning of 12 June in Auckland at 20:00 UTC on the 11th", () => {
        const outlook = outlookOf(
            "2026-06-11T20:00Z",
            undefined,
            placeIn("Pacific/Auckland")
        );
        expect(outlook.today).toBe("2026-06-12");
        expect(openingDay(outlook.present.time, WEARER)).toBe("today");
    });

    test.each([
        ["Asia/Kolkata", "2026-06-11T18:29Z", "2026-06-11T23:00+05:30"],
        ["Asia/Kolkata", "2026-06-11T18:30Z", "2026-06-12T00:00+05:30"],
        ["Asia/Kathmandu", "2026-06-11T06:10Z", "2026-06-11T11:00+05:45"]
    ])("in %s at %s is in the hour of %s", (zone, now, time) => {
        expect(outlookOf(now, undefined, placeIn(zone)).present.time).toBe(time);
    });

    test.each([
        ["2026-10", 24, [24, 25, 24, 24, 24]],
        ["2026-03", 27, [24, 24, 23, 24, 24]]
    ])("in Paris, from %s-%d, gives days of %j hours", (month, first, lengths) => {
        const outlook = outlookOf(
            `${month}-${first}T12:00Z`,
            undefined,
            placeIn("Europe/Paris")
        );
        const dates = datesOf(outlook);
        expect(dates).toEqual(lengths.map((_, index) => `${month}-${first + index}`));
        expect(dates.map((date) => outlook.hoursOn(date).length)).toEqual(lengths);
    });
});

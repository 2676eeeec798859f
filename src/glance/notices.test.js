import { RAIN, inSeoul, placeIn, premiumUntil, sceneOf, snapshotOf } from "@test/weather";

import planNotices from "./notices";

const OPEN_APP = "Open the app for today's outfit";
const MONDAY_NIGHT = inSeoul("21:00");
const PREMIUM = premiumUntil("2027-01-01T00:00Z");

const planAt = (now, { weather, place, ...options } = {}) =>
    planNotices(sceneOf(snapshotOf(now, weather, place), options), Date.parse(now));
const timesOf = (notices) => notices.map(({ fireAt }) => Date.parse(fireAt));
const leadsOf = (notices) => notices.map(({ body }) => body.split(" / ")[0]);
const dayByDay = (_, day) => ({ feelsLikeC: day });

test("Monday night plans Tuesday's outfit for 07:00", () => {
    const weather = (_, day) =>
        day === 1 ? { feelsLikeC: 7, ...RAIN, precipProb: 70 } : {};
    expect(planAt(MONDAY_NIGHT, { weather })[0]).toEqual({
        id: "2026-11-10",
        locationKey: "seoul",
        fireAt: "2026-11-09T22:00:00.000Z",
        date: "2026-11-10",
        title: "Today · Seoul · 7°",
        body: "7° / feels 7° · Heavy coat, knit, warm trousers · Bring an umbrella\nRain until midnight: take an umbrella."
    });
});

test("tomorrow's rain is not in today's notice", () => {
    const weather = (hour, day) => (day === 1 && hour === 15 ? RAIN : {});
    const [today, tomorrow] = planAt(inSeoul("06:00"), { weather });
    expect(today.body).not.toContain("umbrella");
    expect(tomorrow.body).toContain("Bring an umbrella");
});

test.each([
    ["06:59", "2026-11-09"],
    ["07:00", "2026-11-10"]
])("at %s the first notice is that of %s", (clock, id) => {
    expect(planAt(inSeoul(clock))[0].id).toBe(id);
});

test("sample weather says so in the title", () => {
    const snapshot = { ...snapshotOf(MONDAY_NIGHT), source: "sample" };
    const [{ title }] = planNotices(sceneOf(snapshot), Date.parse(MONDAY_NIGHT));
    expect(title).toBe("Today · Seoul · 15° · Sample weather");
});

describe("while the app stays shut", () => {
    test("five mornings have their own weather, and the sixth asks to open it", () => {
        const notices = planAt(MONDAY_NIGHT, { weather: dayByDay });
        expect(leadsOf(notices)).toEqual(["1°", "2°", "3°", "4°", "5°", OPEN_APP]);
        expect(notices.map(({ id }) => id.slice(8)).join(" ")).toBe("10 11 12 13 14 15");
    });

    test("an old snapshot serves the mornings that it covers", () => {
        const scene = sceneOf(snapshotOf(MONDAY_NIGHT, dayByDay));
        const notices = planNotices(scene, Date.parse(inSeoul("12:00", "2026-11-14")));
        expect(leadsOf(notices)).toEqual(["6°", "7°", OPEN_APP]);
    });

    test("a hole in the forecast costs only its own morning", () => {
        const weather = (hour, day) =>
            day === 2 && hour === 7 ? null : dayByDay(hour, day);
        expect(leadsOf(planAt(MONDAY_NIGHT, { weather }))).toEqual([
            "1°",
            OPEN_APP,
            "3°",
            "4°",
            "5°",
            OPEN_APP
        ]);
    });

    test("no snapshot gives the one notice that asks to open it", () => {
        expect(leadsOf(planNotices(sceneOf(null), Date.parse(MONDAY_NIGHT)))).toEqual([
            OPEN_APP
        ]);
    });
});

describe("the phone's clock", () => {
    test.each([
        ["2026-03-27T20:00Z", ["2026-03-28T07:00+01:00", "2026-03-29T07:00+02:00"]],
        ["2026-10-23T20:00Z", ["2026-10-24T07:00+02:00", "2026-10-25T07:00+01:00"]]
    ])("keeps 07:00 across the change after %s", (now, times) => {
        const notices = planAt(now, {
            phoneZone: "Europe/Paris",
            place: placeIn("Europe/Paris"),
            weather: (hour) => ({ feelsLikeC: hour })
        }).slice(0, 2);
        expect(timesOf(notices)).toEqual(times.map(Date.parse));
        expect(leadsOf(notices)).toEqual(["7°", "7°"]);
    });

    test("sets the time and the id, and the place gives the weather at that moment", () => {
        const notices = planAt("2026-06-11T20:00Z", {
            phoneZone: "America/Los_Angeles",
            place: placeIn("Pacific/Auckland"),
            weather: (hour, day) => (day === 1 && hour === 2 ? { feelsLikeC: 3 } : {})
        });
        expect(notices[0]).toMatchObject({
            id: "2026-06-12",
            fireAt: "2026-06-12T14:00:00.000Z"
        });
        expect(leadsOf(notices)[0]).toBe("3°");
    });
});

describe("a chosen time", () => {
    const lapse = (clock) => premiumUntil(inSeoul(clock, "2026-11-11"));

    test.each([
        ["is ignored for a free user", undefined, "06:30", ["07:00", "07:00", "07:00"]],
        ["holds for Premium", PREMIUM, "06:30", ["06:30", "06:30", "06:30"]],
        [
            "ends with a lapse between two mornings",
            lapse("15:00"),
            "06:30",
            ["06:30", "06:30", "07:00"]
        ],
        [
            "yields to a lapse just after it",
            lapse("06:45"),
            "06:30",
            ["06:30", "07:00", "07:00"]
        ],
        [
            "yields to a lapse just before it",
            lapse("08:00"),
            "09:00",
            ["09:00", "07:00", "07:00"]
        ]
    ])("%s", (_, entitlement, notifyTime, clocks) => {
        expect(
            timesOf(planAt(MONDAY_NIGHT, { entitlement, notifyTime })).slice(0, 3)
        ).toEqual(
            clocks.map((clock, index) => Date.parse(inSeoul(clock, `2026-11-1${index}`)))
        );
    });

    test("gives the outfit of its own hour", () => {
        const weather = (hour) => ({ feelsLikeC: hour });
        const notices = planAt(MONDAY_NIGHT, {
            entitlement: PREMIUM,
            notifyTime: "10:55",
            weather
        });
        expect(leadsOf(notices)[0]).toBe("10°");
    });
});

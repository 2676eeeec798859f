import fc from "fast-check";

import { addDays, instantAt, isKnownZone, toLocalTime, zoneWithOffset } from "./time";

test.each([
    ["2026-06-11T20:00Z", "Pacific/Auckland", "2026-06-12T08:00+12:00"],
    ["2026-06-11T20:00Z", "Asia/Kathmandu", "2026-06-12T01:45+05:45"],
    ["2026-01-11T02:00Z", "America/St_Johns", "2026-01-10T22:30-03:30"],
    ["2026-01-11T02:00Z", "UTC", "2026-01-11T02:00+00:00"],
    ["2026-10-25T00:30Z", "Europe/Paris", "2026-10-25T02:30+02:00"],
    ["2026-10-25T01:30Z", "Europe/Paris", "2026-10-25T02:30+01:00"],
    ["2026-03-29T01:00Z", "Europe/Paris", "2026-03-29T03:00+02:00"]
])("%s in %s is %s", (instant, zone, localTime) => {
    expect(toLocalTime(Date.parse(instant), zone)).toBe(localTime);
});

test("a local time names the instant that it came from", () => {
    const zones = fc.constantFrom(
        "America/St_Johns",
        "Australia/Lord_Howe",
        "Europe/Paris"
    );
    fc.assert(
        fc.property(fc.nat(365 * 24 * 60), zones, (minutes, zone) => {
            const instant = Date.UTC(2026, 0, 1, 0, minutes);
            expect(Date.parse(toLocalTime(instant, zone))).toBe(instant);
        })
    );
});

test.each([
    ["2026-03-29", "07:00", "Europe/Paris", "2026-03-29T05:00Z"],
    ["2026-10-25", "07:00", "Europe/Paris", "2026-10-25T06:00Z"],
    ["2026-09-06", "00:00", "America/Santiago", "2026-09-06T04:00Z"]
])("%s %s in %s, as the clocks change, is %s", (date, clock, zone, instant) => {
    expect(instantAt(date, clock, zone)).toBe(Date.parse(instant));
});

test("days are added across months, years and a leap day", () => {
    expect(addDays("2026-12-31", 1)).toBe("2027-01-01");
    expect(addDays("2028-03-01", -1)).toBe("2028-02-29");
});

test("zones are known by their old and new names, and nothing else is", () => {
    expect(["Asia/Calcutta", "Asia/Kolkata", "GMT"].map(isKnownZone)).toEqual([
        true,
        true,
        true
    ]);
    expect(["Mars/Olympus", "", "auto", null, 9].filter(isKnownZone)).toEqual([]);
});

test("a zone can be found from an offset alone", () => {
    const noon = Date.parse("2026-06-11T12:00Z");
    expect(toLocalTime(noon, zoneWithOffset(-330, noon))).toBe("2026-06-11T17:30+05:30");
    expect(zoneWithOffset(7, noon)).toBe("UTC");
});

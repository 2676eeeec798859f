import { hourLabel, hourTitle, spokenHour } from "@/i18n/hourWords";

import {
    RAIN,
    dayAt,
    during,
    inSeoul,
    outlookOf,
    placeIn,
    wordingOf
} from "@test/weather";

import { next24Hours, stripOf } from "./strip";

const words = wordingOf();
const cellsOf = (outlook) => stripOf(next24Hours(outlook), outlook);
const PARIS = placeIn("Europe/Paris");

test.each([
    ["2026-11-09T22:40+01:00", "Now 23:00 Tue 01:00 02:00 03:00", "21:00"],
    ["2026-10-24T22:40+02:00", "Now 23:00 Sun 01:00 02:00 02:00", "20:00"],
    ["2026-03-28T22:40+01:00", "Now 23:00 Sun 01:00 03:00 04:00", "22:00"]
])("Today's strip at %s runs 24 hours: %s … %s", (now, start, end) => {
    const labels = cellsOf(outlookOf(now, undefined, PARIS)).map((cell) =>
        hourLabel(words, cell)
    );
    expect(labels).toHaveLength(24);
    expect([labels.slice(0, 6).join(" "), labels.at(-1)]).toEqual([start, end]);
});

test("a missing hour does not stretch the strip", () => {
    const hours = next24Hours(outlookOf(inSeoul("09:00"), during([14, 15, null])));
    expect(hours).toHaveLength(22);
    expect(hours.at(-1).time).toBe(inSeoul("08:00", "2026-11-10"));
});

test("midnight is spoken with its hour, and an hour after it is titled Tomorrow", () => {
    const day = dayAt(inSeoul("22:00"));
    const cells = cellsOf(day.outlook);
    expect(spokenHour(words, cells[2])).toMatch(/^00:00, Tue, 15°/);
    expect(cells.slice(0, 3).map(({ hour }) => hourTitle(words, hour, day))).toEqual([
        "Now",
        "23:00",
        "Tomorrow, 00:00"
    ]);
});

test("an hour is spoken as it is written, and then says what its chance is of", () => {
    const weather = during(
        [9, 9, { uv: 2.5, ...RAIN }],
        [10, 10, { uv: null, precipProb: null }]
    );
    const [known, unknown] = cellsOf(outlookOf(inSeoul("09:00"), weather));
    expect(spokenHour(words, known)).toBe(
        "Now, 15°, 80%, UV 3, Rain, 80% chance of rain or snow"
    );
    expect(spokenHour(words, unknown)).toBe("10:00, 15°, UV unknown, Clear");
});

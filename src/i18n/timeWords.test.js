import { inSeoul, wordingOf } from "@test/weather";

import { loadLanguage } from "./translator";

const updatedAt = (then, now, options) =>
    wordingOf(options).phoneTime(Date.parse(then), Date.parse(now));

test.each([
    ["13:05", "en", true, "13:05"],
    ["13:05", "en", false, "1:05 PM"],
    ["00:05", "en", false, "12:05 AM"],
    ["13:05", "ko", false, "오후 1:05"]
])(
    "%s in %s, on a 24-hour phone: %p, reads %j",
    async (clock, language, uses24Hours, text) => {
        await loadLanguage(language);
        expect(
            updatedAt(inSeoul(clock), inSeoul("14:00"), { language, uses24Hours })
        ).toBe(text);
    }
);

test("Updated follows the phone's clock, and adds the day when it is not today there", () => {
    const times = [inSeoul("23:00", "2026-11-12"), inSeoul("07:00", "2026-11-13")];
    expect(updatedAt(...times)).toBe("Thu 12 Nov, 23:00");
    expect(updatedAt(...times, { phoneZone: "America/Los_Angeles" })).toBe("06:00");
});

test("a place's hours and days are told as they are there, whatever the phone's zone", () => {
    const words = wordingOf({ phoneZone: "America/Los_Angeles" });
    expect(words.time("2026-06-12T08:00+12:00")).toBe("08:00");
    expect(words.date("2026-06-12")).toBe("Fri 12 Jun");
});

test("days are named Today, Tomorrow, then by weekday", () => {
    const names = ["2026-12-31", "2027-01-01", "2027-01-02"].map((date) =>
        wordingOf().dayName(date, "2026-12-31")
    );
    expect(names).toEqual(["Today", "Tomorrow", "Saturday"]);
});

test("a 12-hour column drops the minutes only on the hour", () => {
    const { shortClock } = wordingOf({ uses24Hours: false });
    expect(["15:00", "15:30"].map(shortClock)).toEqual(["3 PM", "3:30 PM"]);
});

import { Platform } from "react-native";

import { selectSettings, selectWording } from "@/state/selectors";

import { launchStore, select } from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { MORNING, phone } from "@test/phone/phone";
import { givenUser } from "@test/phone/user";

test("Updated and the notice follow a phone whose zone rules are out of date", async () => {
    // Almaty left UTC+6 for UTC+5 in 2024.
    Object.assign(phone, { zone: "Asia/Almaty", zoneRules: "Etc/GMT-6" });
    givenUser({ notifyEnabled: true });
    await launchStore();
    expect(select(selectWording).phoneTime(Date.parse(MORNING), Date.now())).toBe(
        "06:00"
    );
    expect(pendingNotices()[0].at).toEqual(new Date("2026-11-10T07:00+06:00"));
});

test.each([
    ["US", "F"],
    // Only on iOS is this the user's own choice.
    ["CY", Platform.OS === "ios" ? "F" : "C"]
])("a phone in %s that reports Fahrenheit starts in °%s", async (regionCode, unit) => {
    phone.locale = { languageCode: "en", regionCode, temperatureUnit: "fahrenheit" };
    await launchStore();
    expect(select(selectSettings).unit).toBe(unit);
});

test.each([
    ["US", "en", ["Nov 12", "Thu, Nov 12", "November 12, 2026"]],
    ["GB", "en", ["12 Nov", "Thu 12 Nov", "12 November 2026"]],
    ["US", "fr", ["12 nov.", "jeu. 12 nov.", "12 novembre 2026"]]
])("on a %s phone, dates in %s read %j", async (regionCode, language, dates) => {
    phone.locale.regionCode = regionCode;
    givenUser({ language });
    await launchStore();
    const { date } = select(selectWording);
    const patterns = ["dayMonth", "date", "fullDate"];
    expect(patterns.map((pattern) => date("2026-11-12", pattern))).toEqual(dates);
});

import { Platform } from "react-native";

import { choosePlace } from "@/state/places/thunks";
import { settingsChanged } from "@/state/settings/slice";
import { MINUTE } from "@/utils/time";

import {
    dispatch,
    launchStore,
    leaveAndReturn,
    perform,
    resumeAt,
    select,
    setClock,
    toastKey,
    wait
} from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { holdNext, phone } from "@test/phone/phone";
import { busan, givenPremium, givenUser, seoul, warmInBusan } from "@test/phone/user";

const MILD = "15° / feels 15° · Jacket, long sleeves, jeans";
const times = () => pendingNotices().map(({ at }) => at);
const mornings = (days, clock = "07:00+09:00") =>
    days.map((day) => new Date(`2026-11-${day}T${clock}`));
const SIX_DAYS = [11, 12, 13, 14, 15, 16];
const turnOff = () => dispatch(settingsChanged({ notifyEnabled: false }));

beforeEach(() => givenUser({ places: [seoul, busan], notifyEnabled: true }));

test("five mornings get an outfit and the sixth a reminder, never doubled", async () => {
    await launchStore();
    await leaveAndReturn();
    await wait(31 * MINUTE);
    await launchStore();
    expect(times()).toEqual(mornings(SIX_DAYS));
    expect(pendingNotices().map(({ body }) => body)).toEqual([
        MILD,
        ...Array(4).fill(`${MILD}\nForecast from Tuesday`),
        "Open the app for today's outfit"
    ]);
    const channels =
        Platform.OS === "android"
            ? [["morning", { name: "Morning outfit", importance: "high" }]]
            : [];
    expect([...phone.channels]).toEqual(channels);
});

test.each([
    ["place", choosePlace("busan"), "25° / feels 25° · Short sleeves, light trousers"],
    ["unit", settingsChanged({ unit: "F" }), MILD.replaceAll("15", "59")],
    [
        "sensitivity",
        settingsChanged({ coldSensitivity: 2 }),
        "15° / feels 15° · Coat, knit, jeans"
    ]
])("a change of %s schedules them again", async (_, action, body) => {
    phone.weather = warmInBusan;
    await launchStore();
    await dispatch(action);
    expect(pendingNotices()[0].body).toBe(body);
    expect(times()).toEqual(mornings(SIX_DAYS));
});

test.each([
    ["on a return", (change) => leaveAndReturn(change)],
    ["while the app is open", (change) => perform(change).then(() => wait(MINUTE))]
])("they follow a change of the phone's zone %s", async (_, during) => {
    await launchStore();
    await during(() => (phone.zone = "Asia/Kolkata"));
    expect(times()).toEqual(mornings([10, 11, 12, 13, 14, 15], "07:00+05:30"));
});

test("a morning after the subscription ends is at 07:00", async () => {
    givenUser({ notifyEnabled: true, notifyTime: "06:30" });
    givenPremium("2026-11-12T12:00+09:00");
    await launchStore();
    expect(times()).toEqual([
        ...mornings([11, 12], "06:30+09:00"),
        ...mornings([13, 14, 15, 16])
    ]);
});

test("turning them off during a slow scheduling still cancels them all", async () => {
    const finishScheduling = holdNext("schedule");
    await launchStore();
    await turnOff();
    await perform(finishScheduling);
    expect(times()).toEqual([]);
});

test("turning them off after one failed and one is slow still cancels them all", async () => {
    const finishScheduling = holdNext("schedule");
    phone.canSchedule = false;
    await launchStore();
    phone.canSchedule = true;
    await turnOff();
    await perform(finishScheduling);
    expect(times()).toEqual([]);
});

test("a permission taken away cancels them and counts as denied, until it is given back", async () => {
    await launchStore();
    await leaveAndReturn(() => (phone.permissions.notifications = "denied"));
    expect(times()).toEqual([]);
    expect(select(({ device }) => device.notificationPermission)).toBe("denied");
    await leaveAndReturn(() => (phone.permissions.notifications = "granted"));
    expect(times()).toEqual(mornings(SIX_DAYS));
});

test("a failure to schedule is told, and made good at the next return", async () => {
    phone.canSchedule = false;
    await launchStore();
    expect(toastKey()).toBe("failure.notices");
    await leaveAndReturn(() => (phone.canSchedule = true));
    expect(times()).toEqual(mornings(SIX_DAYS));
});

test.each(["settings", "places"])(
    "with the %s unreadable they stay as they are, until the user turns them off",
    async (record) => {
        await launchStore();
        const before = pendingNotices();
        phone.unreadableRecords = [record];
        await launchStore();
        await dispatch(settingsChanged({ unit: "F" }));
        expect(pendingNotices()).toEqual(before);
        await turnOff();
        expect(times()).toEqual([]);
    }
);

describe("the 07:00 notice, still owed", () => {
    beforeEach(async () => {
        await launchStore();
        phone.weather = () => ({ feelsLikeC: 25 });
        await resumeAt("2026-11-11T07:10+09:00");
    });

    test("is left alone by a refresh at 07:10", () => {
        expect(times()).toEqual(mornings([...SIX_DAYS, 17]));
        expect(pendingNotices()[0].body).toBe(MILD);
        expect(pendingNotices()[1].body).toMatch(/^25°/);
    });

    test("is not doubled by a later time that morning", async () => {
        givenUser({ notifyEnabled: true, notifyTime: "08:00" });
        givenPremium();
        await launchStore();
        expect(times().slice(0, 2)).toEqual([
            ...mornings([11]),
            ...mornings([12], "08:00+09:00")
        ]);
    });

    test("is given up after two hours", async () => {
        setClock("2026-11-11T09:00+09:00");
        await launchStore();
        expect(times()).toEqual(mornings([12, 13, 14, 15, 16, 17]));
    });

    test("goes when notifications are turned off", async () => {
        await turnOff();
        expect(times()).toEqual([]);
    });
});

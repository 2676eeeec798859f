import * as timeline from "@/glance/timeline";
import { renamePlace } from "@/state/places/thunks";
import { selectSnapshot } from "@/state/selectors";
import { toastDismissed } from "@/state/toast";

import { takeLog } from "@test/failOnConsole";
import {
    dispatch,
    launchStore,
    select,
    shownTemperature,
    toastKey
} from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { AN_HOUR_AGO, phone } from "@test/phone/phone";
import { fillStorage } from "@test/phone/storage";
import { givenCache, givenUser, seoul } from "@test/phone/user";

const makeMistake = () => {
    throw new TypeError("A mistake");
};

beforeEach(() => {
    givenUser({ notifyEnabled: true });
    givenCache(seoul, AN_HOUR_AGO);
});

test("a mistake in the weather code is logged, and not blamed on the provider", async () => {
    phone.weather = makeMistake;
    await launchStore();
    expect(takeLog()).toContain("TypeError: A mistake");
    expect([toastKey(), shownTemperature()]).toEqual(["failure.own", 15]);
});

test("a mistake in the timeline is logged, and costs no notice", async () => {
    const build = jest.spyOn(timeline, "default").mockImplementation(makeMistake);
    await launchStore();
    build.mockRestore();
    expect(takeLog()).toContain("TypeError: A mistake");
    expect(pendingNotices()).toHaveLength(6);
});

test.each([
    ["I/O error", () => phone.unreadableRecords.push("places")],
    ["disk is full", () => (phone.capacity = 0)],
    ["Failed to schedule", () => (phone.canSchedule = false)],
    ["busy", () => (phone.providerFailure = "busy")]
])("%j reaches the log", async (cause, stage) => {
    stage();
    await launchStore();
    expect(takeLog()).toContain(cause);
});

test("a later toast waits behind the one that says a change was not saved", async () => {
    await launchStore();
    fillStorage();
    phone.canSchedule = false;
    await dispatch(renamePlace("seoul", "A longer name"));
    expect(toastKey()).toBe("failure.saving");
    await dispatch(toastDismissed());
    expect(toastKey()).toBe("failure.notices");
});

describe("a reply", () => {
    const endingAt = (lastDay, lastHour) => (hour, day) =>
        day * 24 + hour <= lastDay * 24 + lastHour ? { feelsLikeC: 3 } : null;

    test.each([
        ["today", 15, "failure.short", endingAt(0, 23)],
        ["an hour short of tomorrow's end", 15, "failure.short", endingAt(1, 22)],
        ["with tomorrow", 3, null, endingAt(1, 23)]
    ])("that ends %s leaves %d° over a full cache", async (_, shown, toast, weather) => {
        phone.weather = weather;
        await launchStore();
        expect([shownTemperature(), toastKey()]).toEqual([shown, toast]);
    });

    test("that ends today replaces a cache that reaches no further", async () => {
        givenCache(seoul, "2026-11-03T09:00+09:00");
        phone.weather = endingAt(0, 23);
        await launchStore();
        expect(select(selectSnapshot).current.tempC).toBe(3);
    });
});

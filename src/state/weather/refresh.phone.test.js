import { choosePlace } from "@/state/places/thunks";
import { MINUTE } from "@/utils/time";

import {
    dispatch,
    launchStore,
    perform,
    resumeAt,
    setClock,
    setConnected,
    shownTemperature,
    toastKey,
    wait
} from "@test/phone/app";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import { expectRequests } from "@test/phone/provider";
import { storeRecord, stored } from "@test/phone/storage";
import { busan, givenCache, givenUser, seoul, spotOf } from "@test/phone/user";

import { refreshNow } from "./thunks";

beforeEach(() => givenUser({ places: [seoul, busan] }));

describe("a cache", () => {
    test("is drawn first, then refreshed at launch when over 30 minutes old", async () => {
        givenCache(seoul, "2026-11-10T08:29+09:00");
        phone.weather = () => ({ feelsLikeC: 3 });
        const answer = holdNext("weather");
        await launchStore();
        expect(shownTemperature()).toBe(15);
        await perform(answer);
        expect(shownTemperature()).toBe(3);
        expect(stored("snapshot/seoul").current.tempC).toBe(3);
        expectRequests(1);
    });

    test("is refreshed every 30 minutes while the app stays open", async () => {
        givenCache(seoul, "2026-11-10T08:40+09:00");
        await launchStore();
        for (const [minutes, count] of [
            [9, 0],
            [2, 1],
            [28, 1],
            [2, 2]
        ]) {
            await wait(minutes * MINUTE);
            expectRequests(count);
        }
    });

    test("is refreshed on a return only once it has expired", async () => {
        givenCache(seoul);
        await launchStore();
        await resumeAt("2026-11-10T09:29+09:00");
        expectRequests(0);
        await resumeAt("2026-11-10T09:31+09:00");
        expectRequests(1);
    });

    test("is refreshed on a change of place only where it has expired", async () => {
        givenCache(seoul);
        givenCache(busan, AN_HOUR_AGO);
        await launchStore();
        for (const id of ["busan", "seoul", "busan"]) await dispatch(choosePlace(id));
        expect(phone.requests).toEqual([spotOf(busan)]);
    });

    test.each([
        [
            "is from another source",
            () =>
                storeRecord("snapshot/seoul", {
                    ...stored("snapshot/seoul"),
                    source: "sample"
                })
        ],
        ["no longer covers the present", () => setClock("2026-11-20T09:00+09:00")],
        ["is dated in the future", () => setClock("2026-11-10T08:50+09:00")]
    ])("that %s is replaced at once", async (_, spoil) => {
        givenCache(seoul);
        spoil();
        await launchStore();
        expectRequests(1);
    });
});

describe("offline", () => {
    beforeEach(async () => {
        givenCache(seoul, AN_HOUR_AGO);
        phone.isConnected = false;
        await launchStore();
    });

    test("no request is made or counted, and reconnecting refreshes", async () => {
        await wait(10 * MINUTE);
        await dispatch(refreshNow());
        expect([toastKey(), shownTemperature()]).toEqual(["failure.offline", 15]);
        expectRequests(0);
        await setConnected(true);
        expectRequests(1);
        expect(toastKey()).toBeNull();
    });

    test.each([true, null])(
        "a pull asks the phone again, and %s is online",
        async (reply) => {
            phone.isConnected = reply;
            await dispatch(refreshNow());
            expectRequests(1);
        }
    );
});

test.each([
    ["forward", "2026-11-10T15:00+09:00"],
    ["back", "2026-11-10T03:00+09:00"]
])("a clock set %s while the app is open brings one refresh", async (_, time) => {
    await launchStore();
    setClock(time);
    await wait(5 * MINUTE);
    expectRequests(2);
});

import { choosePlace } from "@/state/places/thunks";
import { toastDismissed } from "@/state/toast";
import { MINUTE, SECOND } from "@/utils/time";

import {
    dispatch,
    launchStore,
    leaveAndReturn,
    setClock,
    shownTemperature,
    toastKey,
    wait
} from "@test/phone/app";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import { expectRequests } from "@test/phone/provider";
import { busan, givenCache, givenUser, seoul, spotOf } from "@test/phone/user";

import { refreshNow } from "./thunks";

beforeEach(() => givenUser({ places: [seoul, busan] }));

describe("one request a minute", () => {
    test("is all that a pull gets, though it skips the 30 minutes", async () => {
        await launchStore();
        await wait(55 * SECOND);
        await dispatch(refreshNow());
        expect(toastKey()).toBe("weather.wait");
        expectRequests(1);
        await wait(5 * SECOND);
        await dispatch(refreshNow());
        expectRequests(2);
    });

    test("counts failures; a refresh inside the minute runs when it ends", async () => {
        phone.providerFailure = "busy";
        await launchStore();
        await leaveAndReturn();
        await wait(55 * SECOND);
        expectRequests(1);
        await wait(5 * SECOND);
        expectRequests(2);
    });

    test("is counted for each place", async () => {
        await launchStore();
        await dispatch(choosePlace("busan"));
        expect(phone.requests).toEqual([seoul, busan].map(spotOf));
    });

    test("holds while a request hangs, whatever asks for another", async () => {
        holdNext("weather");
        await launchStore();
        await leaveAndReturn();
        await dispatch(refreshNow());
        expectRequests(1);
    });

    test("does not count an attempt that is dated in the future", async () => {
        phone.providerFailure = "busy";
        await launchStore();
        setClock(AN_HOUR_AGO);
        await dispatch(refreshNow());
        expectRequests(2);
    });
});

test("a failure toasts and keeps the cache; the next try is quiet, five minutes on", async () => {
    givenCache(seoul, AN_HOUR_AGO);
    phone.providerFailure = "unreadable";
    await launchStore();
    expect([toastKey(), shownTemperature()]).toEqual(["failure.unreadable", 15]);

    await dispatch(toastDismissed());
    await wait(4.9 * MINUTE);
    expectRequests(1);
    await wait(0.2 * MINUTE);
    expectRequests(2);
    expect(toastKey()).toBeNull();
});

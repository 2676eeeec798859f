import { addPlace, choosePlace, deletePlace } from "@/state/places/thunks";
import { settingsChanged } from "@/state/settings/slice";
import { MINUTE } from "@/utils/time";

import {
    dispatch,
    launchStore,
    perform,
    select,
    setClock,
    shownTemperature,
    toastKey,
    wait
} from "@test/phone/app";
import { deliverNotices, pendingNotices } from "@test/phone/notifications";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import {
    auckland,
    busan,
    givenCache,
    givenCurrentLocation,
    givenPremium,
    givenUser,
    seoul,
    spotOf,
    warmInBusan
} from "@test/phone/user";

import refreshInBackground from "./backgroundRefresh";

const noticeTemperatures = () =>
    pendingNotices().flatMap(({ body }) => body.match(/^\d+°/) ?? []);
const expectEverywhere = (temperature) => {
    expect(noticeTemperatures()).toEqual(Array(5).fill(temperature));
    expect(phone.timelines.at(-1)[0].temperature).toBe(temperature);
};

beforeEach(() => {
    phone.weather = warmInBusan;
});

describe("with notices fixed on Seoul and Busan on screen", () => {
    const settings = { places: [busan, seoul], notifyEnabled: true };
    beforeEach(() => givenUser({ ...settings, noticePlaceId: "seoul" }));

    test("notices, widgets and watch have Seoul's weather, kept fresh", async () => {
        await launchStore();
        expect(shownTemperature()).toBe(25);
        expectEverywhere("15°");
        phone.weather = () => ({ feelsLikeC: 3 });
        await wait(31 * MINUTE);
        expectEverywhere("3°");
    });

    test("the background task refreshes Seoul's", async () => {
        givenCache(seoul, AN_HOUR_AGO);
        givenCache(busan);
        phone.weather = () => ({ feelsLikeC: 3 });
        await perform(refreshInBackground);
        expectEverywhere("3°");
    });

    test("Seoul's failure is not told over Busan's weather", async () => {
        givenCache(busan);
        phone.providerFailure = "busy";
        await launchStore();
        expect([phone.requests, toastKey()]).toEqual([[spotOf(seoul)], null]);
    });

    test("a hanging request for Busan does not hold up Seoul's", async () => {
        holdNext("weather");
        await launchStore();
        expectEverywhere("15°");
    });

    test("deleting Seoul hands them back to the active place", async () => {
        await launchStore();
        await dispatch(deletePlace("seoul"));
        expectEverywhere("25°");
    });

    test("fixed on the current location instead, they follow the phone", async () => {
        givenCurrentLocation(AN_HOUR_AGO, {
            ...settings,
            activeLocationId: "seoul",
            noticePlaceId: "current"
        });
        phone.position = busan;
        await launchStore();
        expect(shownTemperature()).toBe(15);
        expectEverywhere("25°");
    });
});

describe("while a new place has no weather", () => {
    beforeEach(async () => {
        givenUser({ places: [seoul, auckland], notifyEnabled: true });
        givenPremium();
        await launchStore();
        phone.providerFailure = "unreachable";
    });

    test("the notices already scheduled stay, through a restart", async () => {
        const before = pendingNotices();
        await dispatch(addPlace(busan));
        await launchStore();
        expect(pendingNotices()).toEqual(before);
        expect(select(({ notices }) => notices[0].body)).toBe(before[0].body);

        phone.providerFailure = null;
        await wait(6 * MINUTE);
        expectEverywhere("25°");
    });

    test("they still follow a change of time, and the switch", async () => {
        await dispatch(choosePlace("auckland"));
        await dispatch(settingsChanged({ notifyTime: "06:30" }));
        expect(pendingNotices()[0].at).toEqual(new Date("2026-11-11T06:30+09:00"));
        expect(noticeTemperatures()).toHaveLength(5);
        await dispatch(settingsChanged({ notifyEnabled: false }));
        expect(pendingNotices()).toEqual([]);
    });
});

test("moving the time later after the notice came does not send it again", async () => {
    givenUser({ notifyEnabled: true, notifyTime: "06:30" });
    givenPremium();
    await launchStore();
    setClock("2026-11-11T06:45+09:00");
    deliverNotices();
    await launchStore();
    await dispatch(settingsChanged({ notifyTime: "07:30" }));
    await launchStore();
    expect(pendingNotices()[0].at).toEqual(new Date("2026-11-12T07:30+09:00"));
    expect(noticeTemperatures()).toHaveLength(5);
});

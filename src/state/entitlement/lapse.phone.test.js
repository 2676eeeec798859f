import { selectSettings } from "@/state/selectors";
import { MINUTE } from "@/utils/time";

import { dispatch, launchStore, select, setClock, toastKey, wait } from "@test/phone/app";
import { MORNING, phone } from "@test/phone/phone";
import { stored } from "@test/phone/storage";
import { givenCache, givenPremium, givenUser, seoul } from "@test/phone/user";

import { buy } from "./thunks";

const standing = () => [
    select(({ entitlement }) => entitlement.isPremium),
    select(selectSettings).notifyTime
];

const launchAfterExpiry = () => {
    setClock("2026-11-12T09:00+09:00");
    return launchStore();
};

beforeEach(() => {
    givenUser({ notifyTime: "06:30" });
    givenCache(seoul);
    givenPremium("2026-11-10T09:05+09:00");
});

test("Premium holds offline until it expires; then the time is reset and the user told", async () => {
    phone.isConnected = false;
    await launchStore();
    await wait(4 * MINUTE);
    expect([...standing(), toastKey()]).toEqual([true, "06:30", null]);
    await wait(2 * MINUTE);
    expect([...standing(), toastKey()]).toEqual([false, "07:00", "lapse.withTime"]);
    expect(stored("settings").notifyTime).toBe("07:00");
});

test("when the clock was wrong, Premium returns with its time", async () => {
    await launchAfterExpiry();
    expect(standing()).toEqual([false, "07:00"]);
    setClock(MORNING);
    await launchStore();
    expect(standing()).toEqual([true, "06:30"]);
});

test("a new purchase after a lapse starts from 07:00", async () => {
    await launchAfterExpiry();
    await dispatch(buy("monthly"));
    await wait(MINUTE);
    expect(standing()).toEqual([true, "07:00"]);
});

test("a lapse in the background is told at the next open, once", async () => {
    givenUser();
    phone.appState = "background";
    await launchAfterExpiry();
    phone.appState = "active";
    await launchStore();
    expect(toastKey()).toBe("lapse.plain");
    await launchStore();
    expect(toastKey()).toBeNull();
});

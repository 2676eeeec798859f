import { selectSettings } from "@/state/selectors";
import { MINUTE } from "@/utils/time";

import { dispatch, launchStore, select, setClock, wait } from "@test/phone/app";
import { holdNext, phone } from "@test/phone/phone";
import { eraseRecord, fillStorage, storeText, stored } from "@test/phone/storage";
import { givenCache, givenPremium, givenUser, seoul } from "@test/phone/user";

import { buy, restore } from "./thunks";

const entitlement = () => select((state) => state.entitlement);
const standing = () => [entitlement().isPremium, select(selectSettings).notifyTime];

beforeEach(() => {
    givenUser();
    givenCache(seoul);
});

test.each([
    ["monthly", /^2026-12-10T00:00/],
    ["yearly", /^2027-11-10T00:00/]
])("a %s subscription lasts its duration, through a restart", async (productId, end) => {
    await launchStore();
    expect(await dispatch(buy(productId))).toBe("premium.bought");
    await launchStore();
    expect(entitlement()).toEqual({
        isPremium: true,
        productId,
        expiresAt: expect.stringMatching(end),
        lastVerifiedAt: expect.stringMatching(/^2026-11-10T00:00/)
    });
});

test("buying again keeps the time already paid for", async () => {
    givenPremium("2027-03-01T00:00Z");
    await launchStore();
    await dispatch(buy("monthly"));
    expect(entitlement().expiresAt).toBe("2027-04-01T00:00:00.000Z");
});

test.each([
    ["cancel", null],
    ["failure", "premium.failed"]
])("a %s changes nothing, and can be followed by a success", async (outcome, message) => {
    await launchStore();
    const before = select((state) => state);
    expect(await dispatch(buy("monthly", outcome))).toBe(message);
    expect(select((state) => state)).toEqual(before);
    expect(phone.writes).toEqual([]);
    expect(await dispatch(buy("monthly"))).toBe("premium.bought");
});

test("a purchase that the store cannot record fails", async () => {
    fillStorage();
    await launchStore();
    expect(await dispatch(buy("monthly"))).toBe("premium.failed");
    expect(entitlement().isPremium).toBe(false);
});

describe("restoring", () => {
    test("brings back a purchase whose entitlement was never written", async () => {
        await launchStore();
        holdNext("write entitlement");
        await dispatch(buy("yearly"));
        await launchStore();
        expect(await dispatch(restore())).toBe("premium.restored");
        expect(stored("entitlement")).toMatchObject({
            isPremium: true,
            productId: "yearly"
        });
    });

    test.each([
        ["missing", () => eraseRecord("purchases"), "premium.nothingToRestore"],
        ["damaged", () => storeText("purchases", "{"), "premium.nothingToRestore"],
        [
            "unreadable",
            () => phone.unreadableRecords.push("purchases"),
            "premium.restoreFailed"
        ]
    ])(
        "with the purchases %s says so, and takes nothing away",
        async (_, spoil, message) => {
            givenPremium();
            spoil();
            await launchStore();
            expect(await dispatch(restore())).toBe(message);
            expect(entitlement().isPremium).toBe(true);
        }
    );

    test("does not bring back one that has lapsed", async () => {
        givenPremium("2026-11-01T00:00Z");
        await launchStore();
        expect(await dispatch(restore())).toBe("premium.nothingToRestore");
        expect(entitlement().isPremium).toBe(false);
    });
});

describe("Premium until 09:05", () => {
    beforeEach(() => {
        givenUser({ notifyTime: "06:30" });
        givenPremium("2026-11-10T09:05+09:00");
    });

    test("holds offline until then, and its lapse resets the time", async () => {
        phone.isConnected = false;
        await launchStore();
        await wait(4 * MINUTE);
        expect(standing()).toEqual([true, "06:30"]);
        await wait(2 * MINUTE);
        expect(standing()).toEqual([false, "07:00"]);
        expect(stored("settings").notifyTime).toBe("07:00");
    });

    test("lapses while the app is shut, and returns if the clock was wrong", async () => {
        setClock("2026-11-12T09:00+09:00");
        await launchStore();
        expect(standing()).toEqual([false, "07:00"]);
        setClock("2026-11-10T09:00+09:00");
        await launchStore();
        expect(entitlement().isPremium).toBe(true);
    });
});

import { dispatch, launchStore, perform, select, toastKey } from "@test/phone/app";
import { holdNext, phone } from "@test/phone/phone";
import { eraseRecord, fillStorage, storeText, stored } from "@test/phone/storage";
import { givenCache, givenPremium, givenUser, seoul } from "@test/phone/user";

import { buy, restore } from "./thunks";

const entitlement = () => select((state) => state.entitlement);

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

test("nothing more is sold while Premium is active", async () => {
    givenPremium("2027-03-01T00:00Z");
    await launchStore();
    await dispatch(buy("monthly"));
    expect(entitlement().expiresAt).toBe("2027-03-01T00:00:00.000Z");
});

test("of two purchases made at once, only the first counts", async () => {
    await launchStore();
    const finishWriting = holdNext("write purchases");
    await dispatch(buy("yearly"));
    await dispatch(buy("monthly"));
    await perform(finishWriting);
    expect(phone.writes.filter((name) => name === "purchases")).toHaveLength(1);
    expect(entitlement().productId).toBe("yearly");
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

    test("replaces a damaged record even with nothing to restore", async () => {
        storeText("entitlement", "{");
        await launchStore();
        expect(await dispatch(restore())).toBe("premium.nothingToRestore");
        await launchStore();
        expect(toastKey()).toBeNull();
    });

    test("does not bring back one that has lapsed", async () => {
        givenPremium("2026-11-01T00:00Z");
        await launchStore();
        expect(await dispatch(restore())).toBe("premium.nothingToRestore");
        expect(entitlement().isPremium).toBe(false);
    });
});

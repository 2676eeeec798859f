import { launchStore, perform, setAppState, setClock, toastKey } from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import { stored } from "@test/phone/storage";
import {
    busan,
    givenCache,
    givenCurrentLocation,
    givenPremium,
    givenUser,
    seoul,
    spotOf
} from "@test/phone/user";

import setUpBackgroundTask from "./backgroundTask";

jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: () => false
}));

const task = () => [...phone.tasks.values()][0];

/** Runs the task as the system would. `result` is filled in when it ends. */
const startTask = async () => {
    const run = {};
    setAppState("background");
    await perform(async () => (run.result = await task().run()));
    return run;
};

beforeEach(() => {
    givenUser({ notifyEnabled: true });
    givenCache(seoul, AN_HOUR_AGO);
    setUpBackgroundTask();
});

test("it asks to run about hourly, not the default of once or twice a day", () => {
    expect(task().minimumInterval).toBeLessThanOrEqual(60);
});

test("it refreshes the stored weather, the notices and the timeline", async () => {
    phone.weather = () => ({ feelsLikeC: 3 });
    expect(await startTask()).toEqual({ result: "success" });
    expect(phone.requests).toHaveLength(1);
    expect(stored("snapshot/seoul").current.tempC).toBe(3);
    expect(pendingNotices()[0].body).toMatch(/^3°/);
    expect(phone.timelines.at(-1)[0].temperature).toBe("3°");
});

test.each(["weather", "write snapshot/seoul", "schedule", "timeline"])(
    "it does not end before the %s does",
    async (operation) => {
        const finish = holdNext(operation);
        const run = await startTask();
        expect(run).toEqual({});
        await perform(finish);
        expect(run).toEqual({ result: "success" });
    }
);

test("it waits for a request that the app left running, and makes no other", async () => {
    const answer = holdNext("weather");
    await launchStore();
    const run = await startTask();
    expect(run).toEqual({});
    await perform(answer);
    expect(run).toEqual({ result: "success" });
    expect(phone.requests).toHaveLength(1);
});

test.each([
    ["with a fresh cache", () => givenCache(seoul)],
    ["offline", () => (phone.isConnected = false)]
])("%s it makes no request, and still schedules the notices", async (_, arrange) => {
    arrange();
    await startTask();
    expect(phone.requests).toEqual([]);
    expect(pendingNotices()[0].body).toMatch(/^15°/);
});

test("a failure keeps the cache, counts for the minute, and leaves no toast for later", async () => {
    phone.providerFailure = "busy";
    await startTask();
    await startTask();
    expect(phone.requests).toHaveLength(1);
    expect(stored("snapshot/seoul").current.tempC).toBe(15);
    expect(toastKey()).toBeNull();
});

test("for the current location it asks for no position", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    phone.position = busan;
    await startTask();
    expect(phone.requests).toEqual([spotOf(seoul)]);
    expect([phone.positionReads, phone.dialogs]).toEqual([[], []]);
});

test("it notices a lapse", async () => {
    givenUser({ notifyEnabled: true, notifyTime: "06:30" });
    givenPremium("2026-11-10T12:00+09:00");
    setClock("2026-11-10T13:00+09:00");
    await startTask();
    expect(stored("settings").notifyTime).toBe("07:00");
});

test.each(["settings", "places", "entitlement"])(
    "it does nothing when the %s could not be read",
    async (record) => {
        phone.unreadableRecords = [record];
        expect(await startTask()).toEqual({ result: "failed" });
        const traces = [phone.requests, phone.writes, phone.timelines, pendingNotices()];
        expect(traces.flat()).toEqual([]);
    }
);

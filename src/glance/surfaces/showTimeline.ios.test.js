import { isRunningInExpoGo } from "expo";
import { readFileSync } from "node:fs";

import { CASES } from "./fixtures";
import showTimeline from "./showTimeline";

const mockWidget = { updateTimeline: jest.fn() };
const mockWatch = {
    getIsWatchAppInstalled: jest.fn(),
    updateApplicationContext: jest.fn()
};

jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: jest.fn()
}));
jest.mock("expo-widgets", () => ({ createWidget: () => mockWidget }));
jest.mock("react-native-watch-connectivity", () => mockWatch);

const [{ entries }] = CASES;
const swift = (name) => readFileSync(`targets/watch-shared/${name}.swift`, "utf8");
const sentToWatch = () => mockWatch.updateApplicationContext.mock.lastCall[0];

/** What Swift's JSONDecoder demands of a type, as a jest matcher. */
const decodable = (type) => {
    if (type === "String") return expect.any(String);
    if (type === "Double") return expect.any(Number);
    if (type.startsWith("[")) {
        const element = decodable(type.slice(1, -1));
        return {
            asymmetricMatch: (list) =>
                list.every((each) =>
                    expect.arrayContaining([element]).asymmetricMatch([each])
                )
        };
    }
    const [, body] = swift("GlanceEntry").match(new RegExp(`struct ${type}:([^}]*)`));
    const fields = [...body.matchAll(/let (\w+): (\S+)/g)];
    return Object.fromEntries(fields.map(([, name, own]) => [name, decodable(own)]));
};

beforeEach(() => {
    jest.clearAllMocks();
    isRunningInExpoGo.mockReturnValue(false);
    mockWatch.getIsWatchAppInstalled.mockResolvedValue(true);
});

test("the widget gets every entry with its date, less the watch's list", async () => {
    await showTimeline(entries);
    const [timeline] = mockWidget.updateTimeline.mock.lastCall;
    expect(timeline.map(({ date }) => date.getTime())).toEqual(
        entries.map(({ at }) => at)
    );
    expect(timeline[0].props).not.toHaveProperty("outfit");
});

test.each(CASES)("iOS can store each of the widget's props, for $name", async (each) => {
    const leavesOf = (value) =>
        value && typeof value === "object"
            ? Object.values(value).flatMap(leavesOf)
            : [value];
    await showTimeline(each.entries);
    const leaves = leavesOf(mockWidget.updateTimeline.mock.lastCall[0]);
    expect(leaves).not.toContain(undefined);
    expect(leaves).not.toContain(null);
});

test.each(CASES)(
    "the watch gets just the fields that it decodes, for $name",
    async (each) => {
        await showTimeline(each.entries);
        const [, key] = swift("GlanceStore").match(/let key = "(\w+)"/);
        expect(JSON.parse(sentToWatch()[key])).toEqual(
            each.entries.map(() => decodable("GlanceEntry"))
        );
    }
);

test("the watch's timeline stays under 32 KB, since iOS refuses a large one", async () => {
    const place = "👨‍👩‍👧‍👦".repeat(40);
    await showTimeline(entries.map((entry) => ({ ...entry, place })));
    expect(Buffer.byteLength(sentToWatch().timeline)).toBeLessThan(32 * 1024);
});

test("the watch gets a timeline though its session starts only when first used", async () => {
    let startedAt;
    mockWatch.getIsWatchAppInstalled.mockImplementation(async () => {
        startedAt ??= Date.now();
        return Date.now() - startedAt >= 300;
    });
    await showTimeline(entries);
    expect(mockWatch.updateApplicationContext).toHaveBeenCalledTimes(1);
});

test("the widget and the watch are told their place", async () => {
    await showTimeline(entries);
    expect(mockWidget.updateTimeline.mock.lastCall[0][0].props.place).toBe("Seoul");
    expect(JSON.parse(sentToWatch().timeline)[0].place).toBe("Seoul");
});

test("without a watch, only the widget is updated", async () => {
    mockWatch.getIsWatchAppInstalled.mockResolvedValue(false);
    await showTimeline(entries);
    expect(mockWidget.updateTimeline).toHaveBeenCalledTimes(1);
    expect(mockWatch.updateApplicationContext).not.toHaveBeenCalled();
});

test.each([
    ["widget", mockWidget.updateTimeline, mockWatch.updateApplicationContext],
    ["watch", mockWatch.updateApplicationContext, mockWidget.updateTimeline]
])("a failing %s is reported, and does not stop the other", async (_, failing, other) => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    const error = new Error("unavailable");
    failing.mockImplementationOnce(() => {
        throw error;
    });
    await showTimeline(entries);
    expect(other).toHaveBeenCalledTimes(1);
    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
    warn.mockRestore();
});

test("in Expo Go, neither native module is touched", async () => {
    isRunningInExpoGo.mockReturnValue(true);
    await showTimeline(entries);
    expect(mockWidget.updateTimeline).not.toHaveBeenCalled();
    expect(mockWatch.getIsWatchAppInstalled).not.toHaveBeenCalled();
});

import { isRunningInExpoGo } from "expo";
import { AppRegistry, NativeModules } from "react-native";

import registerWidgets from "@/runtime/widgets/registerWidgets";
import { selectScene } from "@/state/scene";

import { sceneOf } from "@test/weather";

import { expo as app } from "../../../app.json";
import { CASES, NOW, PLACE, nodesOf, snapshot, textsOf } from "./fixtures";
import showTimeline from "./showTimeline";

jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: jest.fn()
}));
jest.mock("@/state/device/thunks", () => ({ checkLocationPermission: jest.fn() }));
jest.mock("@/state/scene", () => ({ selectScene: jest.fn() }));
jest.mock("@/state/weather/thunks", () => ({ readFollowedCaches: jest.fn() }));
jest.mock("@/runtime/store", () => ({
    whenLoaded: async () => ({ store: { getState: () => ({}), dispatch: () => {} } })
}));

// Only the Java side is a stand-in: the library builds each tree as it does on a phone.
const [, { widgets }] = app.plugins.find(
    ([name]) => name === "react-native-android-widget"
);
const PLACED = widgets.map(({ name }, widgetId) => ({ widgetName: name, widgetId }));
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async (name) => PLACED.filter(({ widgetName }) => widgetName === name)
};
const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => {});

const drawn = (name) =>
    drawWidgetById.mock.calls.findLast(([, own]) => own === name)[0].light;
const setClock = (time) => jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));
const [free, subscriber] = CASES;
const unnamed = (texts) => texts.filter((text) => text !== PLACE);

beforeEach(() => {
    jest.clearAllMocks();
    isRunningInExpoGo.mockReturnValue(false);
    setClock(NOW);
});

test.each(CASES)("both sizes render for $name, and open Today", async (each) => {
    await showTimeline(each.entries);
    expect(textsOf(drawn("Small"))).toEqual(unnamed(each.small));
    expect(textsOf(drawn("Medium"))).toEqual(unnamed(each.medium));
    expect(drawn("Small").props).toMatchObject({
        clickAction: "OPEN_URI",
        clickActionData: { uri: "weather-outfit://today" }
    });
});

test.each(CASES)("no text is left in Android's black, for $name", async (each) => {
    await showTimeline(each.entries);
    const texts = nodesOf(drawn("Medium")).filter(({ props }) => props.text);
    expect(texts.map(({ props }) => props.color)).toEqual(
        unnamed(each.medium).map(() => expect.stringMatching(/^#/))
    );
});

test("other apps can read a widget, so it never names the place", async () => {
    await showTimeline(subscriber.entries);
    expect(JSON.stringify(["Small", "Medium"].map(drawn))).not.toContain(PLACE);
});

test("a screen reader hears what the picture shows", async () => {
    await showTimeline(subscriber.entries);
    expect(drawn("Small").props.accessibilityLabel).toMatch(
        /^10 degrees, Coat, long sleeves/
    );
    expect(drawn("Small").props.accessibilityLabel).not.toContain("Afternoon");
    expect(drawn("Medium").props.accessibilityLabel).toMatch(
        /Afternoon feels 14° Jacket.*UV 7 High/
    );
});

test("the entry for the present hour is drawn, not the first", async () => {
    setClock("2026-04-10T12:00+09:00");
    await showTimeline(free.entries);
    expect(textsOf(drawn("Small"))).toContain("🧥 Jacket");
});

test.each([
    ["2026-04-11T13:00+09:00", ["🧥 Jacket", "Out of date"]],
    ["2026-04-25T13:00+09:00", ["Open the app for today's outfit"]]
])(
    "with the app shut, Android's call at %s is answered from the store",
    async (time, texts) => {
        setClock(time);
        selectScene.mockReturnValue(sceneOf(snapshot));
        registerWidgets();
        const [, getTask] = registerTask.mock.lastCall;
        await getTask()({ ...PLACED[0], widgetAction: "WIDGET_UPDATE" });
        expect(textsOf(drawn("Small"))).toEqual(expect.arrayContaining(texts));
    }
);

test("in Expo Go, nothing is registered or drawn", async () => {
    isRunningInExpoGo.mockReturnValue(true);
    registerWidgets();
    await showTimeline(free.entries);
    expect(registerTask).not.toHaveBeenCalled();
    expect(drawWidgetById).not.toHaveBeenCalled();
});

import { AppState, Linking } from "react-native";

import { expoLocation as mockLocation } from "./location";
import { expoNotifications as mockNotifications } from "./notifications";
import {
    MORNING,
    listen as mockListen,
    phone as mockPhone,
    unlessHeld as mockUnlessHeld,
    resetPhone
} from "./phone";
import { searchProvider as mockSearch, weatherProvider as mockWeather } from "./provider";
import { asyncStorage as mockStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () => mockStorage);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-location", () => mockLocation);
jest.mock("expo-notifications", () => mockNotifications);
jest.mock("axios", () => mockSearch);
jest.mock("@/services/WeatherSource/providerSource", () => mockWeather);
jest.mock("@/env", () => ({
    forecastUrl: "https://weather.invalid",
    placesUrl: "https://places.invalid"
}));
jest.mock("@react-native-community/netinfo", () => ({
    configure: () => {},
    refresh: async () => ({ isConnected: mockPhone.isConnected }),
    addEventListener: (listener) => mockListen("connection", listener).remove
}));
jest.mock("expo-localization", () => ({
    getLocales: () => [mockPhone.locale],
    getCalendars: () => [
        { timeZone: mockPhone.zone, uses24hourClock: mockPhone.uses24Hours }
    ]
}));
jest.mock("expo-crypto", () => ({
    getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes)
}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-task-manager", () => ({
    defineTask: (name, run) => mockPhone.tasks.set(name, { run })
}));
jest.mock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: "success", Failed: "failed" },
    registerTaskAsync: async (name, options) =>
        Object.assign(mockPhone.tasks.get(name), options)
}));
jest.mock("@/glance/surfaces/showTimeline", () => async (entries) => {
    await mockUnlessHeld("timeline");
    mockPhone.timelines.push(entries);
});
// The store lasts as long as the app's process, which a test can end and start again.
jest.mock("@/runtime/store", () => ({
    getStore: () => require("./app").runtime().store,
    whenLoaded: () => require("./app").runtime().loading
}));

Object.defineProperty(AppState, "currentState", { get: () => mockPhone.appState });
AppState.addEventListener = mockListen;
Linking.addEventListener = mockListen;
Linking.openSettings = async () => {
    mockPhone.hasOpenedSettings = true;
};

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(MORNING) });
    resetPhone();
});

afterEach(() => require("./app").killApp());

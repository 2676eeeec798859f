import { act, cleanupAsync } from "@testing-library/react-native/pure";
import { runInThisContext } from "node:vm";

import createRuntime from "@/runtime/createRuntime";
import keepCurrent from "@/runtime/keepCurrent";
import { selectSnapshot } from "@/state/selectors";

import { phone } from "./phone";

// A render can start a timer that leads to another render, so time passes in steps.
const SETTLING_STEPS = 8;
const STEP = 50;

let running = null;

// Jest hands tests a copy of `process`, and `Date` follows only the real one's zone.
const { env } = runInThisContext("process");

// As on Hermes, `Date` keeps the zone that the phone had when the app started.
const startProcess = () => {
    env.TZ = phone.zoneRules ?? phone.zone;
    return createRuntime();
};

export const runtime = () => (running ??= startProcess());
export const select = (selector) => selector(runtime().store.getState());
export const toastKey = () => select(({ toast }) => toast?.key ?? null);
export const shownTemperature = () => select(selectSnapshot)?.current.tempC ?? null;

/** Lets `duration` pass, and then under half a second more for the app to settle. */
export const wait = async (duration = 0) => {
    for (const step of [duration, ...Array(SETTLING_STEPS).fill(STEP)])
        await act(() => jest.advanceTimersByTimeAsync(step));
};

/** Does `action` and lets the app settle. It gives what `action` has come to by then. */
export const perform = async (action) => {
    let result;
    await act(async () => {
        Promise.resolve(action()).then((value) => (result = value));
    });
    await wait();
    return result;
};

export const dispatch = (action) => perform(() => runtime().store.dispatch(action));

/** Ends the process at once: nothing that was under way goes on. */
export const killApp = async () => {
    await cleanupAsync();
    // Clearing the timers also winds the clock back to its start.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    phone.events.removeAllListeners();
    running = null;
};

/** Starts the app afresh on the phone's storage, with no screens. */
export const launchStore = async () => {
    await killApp();
    await perform(() => runtime().loading.then(keepCurrent));
};

export const setClock = (time) => jest.setSystemTime(Date.parse(time));

export const setAppState = (appState) => {
    phone.appState = appState;
    phone.events.emit("change", appState);
};

/** Leaves the app, and comes back after `meanwhile`. No timer runs in between. */
export const leaveAndReturn = (meanwhile = () => {}) =>
    perform(() => {
        setAppState("background");
        meanwhile();
        setAppState("active");
    });

export const resumeAt = (time) => leaveAndReturn(() => setClock(time));

export const setConnected = (isConnected) =>
    perform(() => {
        phone.isConnected = isConnected;
        phone.events.emit("connection", { isConnected });
    });

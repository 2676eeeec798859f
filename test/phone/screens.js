import {
    act,
    fireEvent,
    isHiddenFromAccessibility,
    renderRouter,
    screen,
    within
} from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import Opening from "@/components/App/Opening";
import { noteLink } from "@/utils/links";

import { killApp, perform, wait } from "./app";
import { listen, phone } from "./phone";

// The router's own mock would never hear of a link.
const linking = jest.requireMock("expo-linking");
linking.addEventListener = listen;

// A new process has heard of no link.
const forgetLinks = () => {
    const now = Date.now();
    jest.setSystemTime(0);
    noteLink();
    jest.setSystemTime(now);
};

/** Starts the app afresh on the phone's storage. `overrides` replace files of `app/`. */
export const beginLaunch = async (initialUrl = "/", overrides = {}) => {
    await killApp();
    forgetLinks();
    linking.getLinkingURL = () =>
        initialUrl === "/" ? null : linking.createURL(initialUrl.slice(1));
    renderRouter({ appDir: "app", overrides }, { initialUrl, wrapper: Opening });
    await act(() => jest.advanceTimersByTimeAsync(0));
};

/** The same, and lets it settle. */
export const launchApp = async (...launch) => {
    await beginLaunch(...launch);
    await wait();
};

export const press = (element) => perform(() => fireEvent.press(element));
export const tap = (testID) => press(screen.getByTestId(testID));
export const tapButton = (name) => press(screen.getByRole("button", { name }));
export const tapWidget = () =>
    phone.events.emit("url", { url: "weather-outfit://today" });

export const type = (field, text) => perform(() => fireEvent.changeText(field, text));
export const search = (query) => type(screen.getByTestId("place-query"), query);

export const addCity = async (name) => {
    await search(name);
    await press(screen.getAllByTestId("place-result")[0]);
};

export const pullToRefresh = () => {
    const inFront = screen
        .UNSAFE_getAllByType(RefreshControl)
        .find((control) => !isHiddenFromAccessibility(control));
    return perform(() => fireEvent(inFront, "refresh"));
};

const joinText = (node) =>
    typeof node === "string" ? node : node.children.map(joinText).join("");

export const textOf = (testID) => joinText(screen.getByTestId(testID));
export const textsOf = (testID) => screen.queryAllByTestId(testID).map(joinText);
export const allTexts = () => screen.getAllByText(/./).map(joinText);
export const isShown = (testID) => screen.queryByTestId(testID) !== null;

/** The ids of the items in `container`, which is the outfit's cards unless given. */
export const itemsShown = (container = screen.getByTestId("outfit")) =>
    within(container)
        // A row's drawings are hidden from screen readers, which get its label.
        .getAllByTestId(/^item-/, { includeHiddenElements: true })
        .map(({ props }) => props.testID.slice("item-".length));

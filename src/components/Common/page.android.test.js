import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import Page from "./Page";

jest.mock("@/hooks/useWording", () => ({ useT: () => String }));

test("a page below the status bar gives up all the room that the keyboard covers", async () => {
    const [screenHeight, statusBar, keyboard] = [800, 40, 300];
    render(
        <SafeAreaInsetsContext value={{ top: statusBar }}>
            <Page title="Locations" />
        </SafeAreaInsetsContext>
    );
    await act(async () => {
        fireEvent(screen.root, "layout", {
            persist: () => {},
            nativeEvent: { layout: { y: 0, height: screenHeight - statusBar } }
        });
        DeviceEventEmitter.emit("keyboardDidShow", {
            endCoordinates: { screenY: screenHeight - keyboard }
        });
    });
    expect(screen.root).toHaveStyle({ paddingBottom: keyboard });
});

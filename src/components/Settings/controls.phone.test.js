import { fireEvent, screen } from "expo-router/testing-library";

import { perform } from "@test/phone/app";
import { launchApp, tap, tapButton, textsOf } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenPremium, givenUser } from "@test/phone/user";

test("a screen reader can adjust the slider, and hears its actions in the app's language", async () => {
    givenUser({ language: "fr" });
    await launchApp("/settings");
    const slider = screen.getByTestId("sensitivity");
    // iOS takes the trait from `role` where there is one, and finds none in "slider".
    expect(slider.props.role).toBeUndefined();
    expect(slider.props).toMatchObject({
        accessibilityRole: "adjustable",
        accessibilityActions: [
            { name: "decrement", label: "Tenues plus légères" },
            { name: "increment", label: "Tenues plus chaudes" }
        ]
    });

    for (const actionName of ["increment", "increment", "increment", "decrement"]) {
        await perform(() =>
            fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } })
        );
    }
    expect(stored("settings").coldSensitivity).toBe(1);
});

test("each swap is listed and can be undone, a hidden parasol too", async () => {
    givenUser({ swaps: { shorts: "skirt", parasol: "none" } });
    await launchApp("/settings");
    expect(textsOf("own-item")).toEqual([
        "ShortsSkirt insteadUndo",
        "ParasolNever suggestedUndo"
    ]);

    await tapButton("Undo: Parasol");
    expect(stored("settings").swaps).toEqual({ shorts: "skirt" });
    await tapButton("Undo: Shorts");
    expect(screen.getByText(/^Tap a garment/)).toBeOnTheScreen();
});

test("the time picker keeps its minutes on the way past 11:00", async () => {
    givenUser({ notifyTime: "06:35" });
    givenPremium();
    await launchApp("/settings");
    for (const id of ["notify-time", "notify-hour-11", "notify-minute-20"]) await tap(id);
    expect(stored("settings").notifyTime).toBe("11:00");
    await tap("notify-hour-10");
    expect(stored("settings").notifyTime).toBe("10:35");
});

test("while Premium is active, neither Buy is live", async () => {
    givenUser();
    givenPremium();
    await launchApp("/premium");
    expect(screen.getAllByRole("button", { name: /^Buy/, disabled: true })).toHaveLength(
        2
    );
});

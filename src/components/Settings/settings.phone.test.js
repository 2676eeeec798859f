import { fireEvent, screen } from "expo-router/testing-library";

import { MINUTE } from "@/utils/time";

import { leaveAndReturn, perform, wait } from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import { isShown, launchApp, tap, tapButton, textOf } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenUser } from "@test/phone/user";

beforeEach(() => givenUser());

test("with notifications denied, the switch leads to the system's settings", async () => {
    phone.dialogAnswer = "denied";
    await launchApp("/settings");
    expect(textOf("notify")).not.toContain("Allow in system settings");
    await tap("notify");
    // On Android the dialog itself takes the app to the background and back.
    await leaveAndReturn();
    expect(textOf("notify")).toContain("Allow in system settings");
    expect(screen.getByTestId("notify")).not.toBeChecked();

    await tap("notify");
    expect(phone.hasOpenedSettings).toBe(true);
    await leaveAndReturn(() => (phone.permissions.notifications = "granted"));
    expect(screen.getByTestId("notify")).toBeChecked();
    expect(textOf("next-notice")).toContain("Wed 11 Nov, 07:00");
});

test("the switch turns every notice off", async () => {
    givenUser({ notifyEnabled: true });
    await launchApp("/settings");
    expect(isShown("next-notice")).toBe(true);
    await tap("notify");
    expect(isShown("next-notice")).toBe(false);
    expect(pendingNotices()).toEqual([]);
});

test("the slider follows a finger, but not one that scrolls the page", async () => {
    await launchApp("/settings");
    const send = (event, nativeEvent) =>
        perform(() =>
            fireEvent(screen.getByTestId("sensitivity"), event, { nativeEvent })
        );
    const touch = (event, x) => send(event, { pageX: x + 30, locationX: x });
    await send("layout", { layout: { width: 300 } });

    await touch("responderGrant", 20);
    await touch("responderMove", 24);
    expect(stored("settings").coldSensitivity).toBe(0);
    await touch("responderMove", 90);
    expect(stored("settings").coldSensitivity).toBe(-1);
    await touch("responderRelease", 340);
    expect(stored("settings").coldSensitivity).toBe(2);
});

test("a failed purchase says so and can be retried, which removes the ad", async () => {
    await launchApp("/premium");
    await tap("outcome-failure");
    await tapButton("Buy 1 month");
    expect(screen.getByText(/The purchase failed/)).toBeOnTheScreen();

    await tap("outcome-success");
    await tapButton("Buy 1 month");
    expect(screen.queryByText(/The purchase failed/)).toBeNull();
    expect(screen.getByText(/active until 10 December 2026/)).toBeOnTheScreen();
    await launchApp();
    expect(["outfit", "ad"].filter(isShown)).toEqual(["outfit"]);
});

test("a lapse in front of the user locks the time at 07:00 and brings the ad back", async () => {
    await launchApp("/premium");
    await tap("outcome-lapse");
    for (const name of ["Buy 1 year", "Back"]) await tapButton(name);
    for (const id of ["notify-time", "notify-hour-05"]) await tap(id);
    expect(textOf("notify-time")).toContain("05:00");

    await wait(2 * MINUTE);
    expect(textOf("notify-time")).toContain("07:00");
    await tap("tab-today");
    expect(isShown("ad")).toBe(true);
});

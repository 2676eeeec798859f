import { screen } from "expo-router/testing-library";

import { phone } from "@test/phone/phone";
import { launchApp, press, tapButton, textOf, textsOf } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { busan, givenUser, savedPlace, seoul, warmInBusan } from "@test/phone/user";

const choice = (name) => screen.getByRole("radio", { name });

test("the notices can be fixed on a place that is not the active one, and set free again", async () => {
    phone.weather = warmInBusan;
    phone.permissions.location = "granted";
    givenUser({ places: [seoul, busan], notifyEnabled: true });
    await launchApp("/settings");
    expect(textsOf("notice-place")).toEqual([
        "Same as the app",
        "Current location",
        "Seoul",
        "Busan"
    ]);

    await press(choice("Busan"));
    expect(choice("Busan")).toBeChecked();
    expect(textOf("next-notice")).toContain("25°");
    expect(stored("settings")).toMatchObject({
        activeLocationId: "seoul",
        noticePlaceId: "busan"
    });

    await press(choice("Same as the app"));
    expect(textOf("next-notice")).toContain("15°");
});

test("a long list of places waits behind a row that names the choice", async () => {
    const places = Array.from({ length: 20 }, (_, lat) => savedPlace(`T${lat}`, lat, 10));
    givenUser({ places, noticePlaceId: "t7" });
    await launchApp("/settings");
    expect(textsOf("notice-place")).toEqual([]);
    await tapButton(/T7/);
    expect(choice("T7")).toBeChecked();
});

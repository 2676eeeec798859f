import { screen } from "expo-router/testing-library";
import { Modal } from "react-native";

import { perform } from "@test/phone/app";
import { pendingNotices, tapNotification } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import { isShown, itemsShown, launchApp, tap } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenPremium, givenUser } from "@test/phone/user";
import { RAIN } from "@test/weather";

const pressBack = () => perform(screen.UNSAFE_getByType(Modal).props.onRequestClose);

test("swaps reach the notices, the widgets and the watch, and last a restart", async () => {
    phone.weather = () => ({ feelsLikeC: 30, uv: 8, ...RAIN });
    givenUser({ notifyEnabled: true });
    givenPremium();
    await launchApp();
    const swaps = { shorts: "skirt", umbrella: "raincoat", parasol: "none" };
    for (const [id, choice] of Object.entries(swaps)) {
        await tap(`item-${id}`);
        await tap(`swap-${choice}`);
        await pressBack();
        expect(isShown("sheet")).toBe(false);
    }
    const outside = JSON.stringify([pendingNotices(), phone.timelines.at(-1)]);
    expect(outside).toMatch(/skirt · Wear a raincoat.*"Skirt".*"Raincoat"/);
    expect(outside).not.toMatch(/shorts|umbrella|parasol/i);
    expect(stored("settings").swaps).toEqual(swaps);

    await launchApp();
    expect(itemsShown()).toEqual(["sleeveless", "skirt", "raincoat", "sunscreen", "hat"]);
});

test("a stored swap that is not on offer is left out, and the others hold", async () => {
    givenUser({ swaps: { jacket: "none", longSleeve: "cape", jeans: "trousers" } });
    await launchApp();
    expect(itemsShown()).toEqual(["jacket", "longSleeve", "trousers"]);
});

test("a notification that opens another day closes the sheet", async () => {
    givenUser();
    await launchApp("/tomorrow");
    await tap("item-jeans");
    await perform(tapNotification);
    expect(screen).toHavePathname("/today");
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

import { Platform } from "react-native";

import refreshInBackground from "@/runtime/backgroundRefresh";
import { selectActiveKey } from "@/state/selectors";

import {
    dispatch,
    killApp,
    launchStore,
    leaveAndReturn,
    perform,
    select,
    shownTemperature
} from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { AN_HOUR_AGO, MORNING, holdNext, phone } from "@test/phone/phone";
import { stored } from "@test/phone/storage";
import {
    auckland,
    busan,
    givenCurrentLocation,
    givenUser,
    northOfSeoul
} from "@test/phone/user";

import { chooseCurrentLocation } from "./currentLocation";
import { choosePlace } from "./thunks";

test.each([
    [2, 15],
    [49, 15],
    [51, null],
    [1900, null]
])("offline after a move of %d km, the temperature shown is %s", async (km, shown) => {
    givenCurrentLocation(AN_HOUR_AGO);
    Object.assign(phone, { isConnected: false, position: northOfSeoul(km) });
    await launchStore();
    expect(shownTemperature()).toBe(shown);
});

test("a late reply for a spot left far behind is not shown", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    const answer = holdNext("weather");
    await launchStore();
    await leaveAndReturn(() => (phone.position = auckland));
    await perform(answer);
    expect(shownTemperature()).toBeNull();
});

test("a tap on the active city outranks a position that comes after it", async () => {
    givenUser({ places: [busan] });
    await launchStore();
    const findPosition = holdNext("position");
    await dispatch(chooseCurrentLocation());
    await dispatch(choosePlace("busan"));
    await perform(findPosition);
    expect(select(selectActiveKey)).toBe("busan");
});

describe("once a grant for only this time has expired", () => {
    beforeEach(async () => {
        givenCurrentLocation(MORNING, { notifyEnabled: true });
        await launchStore();
        await killApp();
        phone.permissions.location = Platform.OS === "ios" ? "undetermined" : "denied";
        phone.canAskAgain.location = true;
    });

    test("the background task keeps the forecast and the notices", async () => {
        await perform(refreshInBackground);
        expect(stored("snapshot/current").current.tempC).toBe(15);
        expect(pendingNotices().filter(({ body }) => /^15°/.test(body))).toHaveLength(5);
    });

    test("a tap asks again, and a refusal then deletes the forecast", async () => {
        phone.dialogAnswer = "denied";
        await launchStore();
        expect([shownTemperature(), phone.dialogs]).toEqual([15, []]);
        await dispatch(chooseCurrentLocation());
        await leaveAndReturn();
        expect(phone.dialogs).toEqual(["location"]);
        expect(select(({ device }) => device.locationPermission)).toBe("denied");
        expect(stored("snapshot/current")).toBeUndefined();
    });
});

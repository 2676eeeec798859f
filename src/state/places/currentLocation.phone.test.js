import { selectActiveKey } from "@/state/selectors";
import { refreshNow } from "@/state/weather/thunks";
import { SECOND } from "@/utils/time";

import {
    dispatch,
    launchStore,
    leaveAndReturn,
    perform,
    select,
    setAppState,
    shownTemperature,
    wait
} from "@test/phone/app";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import { stored } from "@test/phone/storage";
import {
    busan,
    givenCurrentLocation,
    northOfSeoul,
    seoul,
    spotOf
} from "@test/phone/user";

import { chooseCurrentLocation } from "./currentLocation";

const FRESH = "2026-11-10T08:50+09:00";

const setPermission = (status) =>
    leaveAndReturn(() => (phone.permissions.location = status));

test("a coarse position is read at launch, on a return and on a pull, and at no other time", async () => {
    givenCurrentLocation(FRESH);
    await launchStore();
    await wait(90 * SECOND);
    expect(phone.positionReads).toEqual([expect.objectContaining({ accuracy: "low" })]);
    await leaveAndReturn();
    expect(phone.positionReads).toHaveLength(2);
    await dispatch(refreshNow());
    expect(phone.positionReads).toHaveLength(3);
    expect(phone.dialogs).toEqual([]);
});

test("no position is read when the system starts the app in the background", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    phone.appState = "background";
    await launchStore();
    expect(phone.positionReads).toEqual([]);
    expect(phone.requests).toEqual([spotOf(seoul)]);
    await perform(() => setAppState("active"));
    expect(phone.positionReads).toHaveLength(1);
});

test.each([
    [4.9, []],
    [5.1, [northOfSeoul(5.1)]]
])("a move of %s km with a fresh cache requests %j", async (km, requests) => {
    givenCurrentLocation(FRESH);
    phone.position = northOfSeoul(km);
    await launchStore();
    expect(phone.requests).toEqual(requests);
});

test("an expired cache is drawn at once, and refreshed once for the new position", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    phone.position = busan;
    const findPosition = holdNext("position");
    await launchStore();
    expect(shownTemperature()).toBe(15);
    await perform(findPosition);
    expect(phone.requests).toEqual([spotOf(busan)]);
});

test("with no position in ten seconds, the snapshot's own coordinates serve", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    phone.position = null;
    await launchStore();
    await wait(10 * SECOND);
    expect(phone.requests).toEqual([spotOf(seoul)]);
});

test("chosen after a saved place, it draws its cache without waiting for a position", async () => {
    givenCurrentLocation(FRESH, { places: [busan], activeLocationId: "busan" });
    phone.position = null;
    await launchStore();
    expect(await dispatch(chooseCurrentLocation())).toBe("chosen");
    expect([select(selectActiveKey), shownTemperature()]).toEqual(["current", 15]);
});

test("a permission taken away deletes the snapshot, and leaves the first saved place until it is given back", async () => {
    givenCurrentLocation(FRESH, { places: [busan, seoul] });
    await launchStore();
    await setPermission("denied");
    expect(select(selectActiveKey)).toBe("busan");
    expect(stored("snapshot/current")).toBeUndefined();
    expect(phone.requests).toEqual([spotOf(busan)]);

    await launchStore();
    await setPermission("granted");
    expect([select(selectActiveKey), shownTemperature()]).toEqual(["current", 15]);
});

test("with no saved place it leaves nothing, until the permission is given back", async () => {
    givenCurrentLocation(FRESH);
    await launchStore();
    await setPermission("denied");
    expect([select(selectActiveKey), shownTemperature()]).toEqual([null, null]);
    await setPermission("granted");
    expect([select(selectActiveKey), shownTemperature()]).toEqual(["current", 15]);
});

test("a reply that comes after the permission was taken away is not kept", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    const answer = holdNext("weather");
    await launchStore();
    await setPermission("denied");
    await perform(answer);
    expect(phone.requests).toHaveLength(1);
    expect(stored("snapshot/current")).toBeUndefined();
});

test("after Allow once, it shows its cache and asks only when tapped", async () => {
    givenCurrentLocation(FRESH, { places: [busan] });
    phone.permissions.location = "undetermined";
    await launchStore();
    expect([select(selectActiveKey), shownTemperature()]).toEqual(["current", 15]);
    expect([phone.dialogs, phone.positionReads]).toEqual([[], []]);

    phone.position = busan;
    await dispatch(chooseCurrentLocation());
    expect(phone.dialogs).toEqual(["location"]);
    expect(phone.requests).toEqual([spotOf(busan)]);
});

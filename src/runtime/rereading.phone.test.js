import { addPlace, deletePlace, renamePlace } from "@/state/places/thunks";
import { selectSettings, selectWording } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { toastDismissed } from "@/state/toast";

import { dispatch, launchStore, leaveAndReturn, select, toastKey } from "@test/phone/app";
import { pendingNotices } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import { storeRecord, stored } from "@test/phone/storage";
import {
    auckland,
    busan,
    givenCache,
    givenUser,
    savedPlace,
    seoul
} from "@test/phone/user";

const PLACES = [seoul, busan, auckland];
const tokyo = savedPlace("Tokyo", 35.69, 139.69, "Asia/Tokyo");
const madrid = savedPlace("Madrid", 40.42, -3.7, "Europe/Madrid");

const namesOf = (places) => places.map(({ name }) => name).join(" ");
const expectPlaces = (names) => {
    expect(namesOf(stored("places"))).toBe(names);
    expect(namesOf(select(({ places }) => places))).toBe(names);
};
const launchUnableToRead = (record) => {
    phone.unreadableRecords = [record];
    return launchStore();
};
const mendStorage = () => (phone.unreadableRecords = []);

beforeEach(() => {
    givenUser({ places: PLACES, notifyEnabled: true, unit: "F", swaps: { hat: "cap" } });
    PLACES.forEach((place) => givenCache(place));
});

describe("after a read that failed at launch", () => {
    test("a fourth place joins the three that were saved, with their forecasts", async () => {
        await launchUnableToRead("places");
        mendStorage();
        await dispatch(addPlace(tokyo));
        expectPlaces("Seoul Busan Auckland Tokyo");
        expect(PLACES.filter(({ id }) => stored(`snapshot/${id}`))).toEqual(PLACES);
    });

    test("a change waits, and says so, for as long as the read fails", async () => {
        await launchUnableToRead("places");
        await dispatch(toastDismissed());
        await dispatch(addPlace(tokyo));
        expect([toastKey(), stored("places")]).toEqual(["failure.saving", PLACES]);
        await leaveAndReturn(mendStorage);
        expectPlaces("Seoul Busan Auckland Tokyo");
    });

    test("a changed setting leaves the others as they were", async () => {
        await launchUnableToRead("settings");
        mendStorage();
        await dispatch(settingsChanged({ swaps: { shorts: "skirt" } }));
        expect(stored("settings")).toMatchObject({
            unit: "F",
            swaps: { hat: "cap", shorts: "skirt" }
        });
    });

    test("the next return brings the places and the notices back, and ends the warning", async () => {
        await launchUnableToRead("places");
        await leaveAndReturn(mendStorage);
        expectPlaces("Seoul Busan Auckland");
        expect([pendingNotices().length, toastKey()]).toEqual([6, null]);
    });
});

describe("what another browser tab has stored", () => {
    beforeEach(launchStore);

    test.each([
        [[...PLACES, tokyo], addPlace(madrid), "Seoul Busan Auckland Tokyo Madrid"],
        [[...PLACES, tokyo], deletePlace("busan"), "Seoul Auckland Tokyo"],
        [[seoul, auckland], renamePlace("seoul", "Home"), "Home Auckland"]
    ])("of the places is kept beside change %#", async (theirs, change, names) => {
        storeRecord("places", theirs);
        await dispatch(change);
        expectPlaces(names);
    });

    test("of the settings is kept beside a change, and its language is spoken", async () => {
        storeRecord("settings", { ...stored("settings"), language: "ko" });
        await dispatch(settingsChanged({ unit: "C" }));
        expect(stored("settings")).toMatchObject({ language: "ko", unit: "C" });
        expect(select(selectWording).language).toBe("ko");
    });
});

test("stored hours that leave and come home at once take the defaults", async () => {
    givenUser({ leaveHour: 9, homeHour: 9, unit: "F" });
    await launchStore();
    expect(select(selectSettings)).toMatchObject({
        leaveHour: 7,
        homeHour: 0,
        unit: "F"
    });
});

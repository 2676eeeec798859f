import { screen } from "expo-router/testing-library";

import { SECOND } from "@/utils/time";

import { leaveAndReturn, perform, resumeAt, setClock, wait } from "@test/phone/app";
import { AN_HOUR_AGO, holdNext, phone } from "@test/phone/phone";
import { isShown, launchApp, tap, tapButton, textOf } from "@test/phone/screens";
import {
    busan,
    givenCache,
    givenCurrentLocation,
    givenUser,
    seoul
} from "@test/phone/user";

const RIO = { lat: -22.97, lon: -43.19 };
const THREE_DAYS_ON = "2026-11-13T09:00+09:00";
const NO_POSITION = /position could not be found/;

const setPermission = (status) =>
    leaveAndReturn(() => (phone.permissions.location = status));

describe("after using the current location in Rio", () => {
    beforeEach(async () => {
        givenCurrentLocation(AN_HOUR_AGO, { places: [busan] });
        phone.position = RIO;
        await launchApp("/today");
    });

    const expectLiveRio = () => {
        expect(textOf("place-name")).toMatch(/Near Rio de Janeiro.*Current location/);
        expect(["outfit", "place-note"].filter(isShown)).toEqual(["outfit"]);
    };

    test.each([
        [
            "a launch",
            () => perform(() => setClock(THREE_DAYS_ON)).then(() => launchApp("/today"))
        ],
        ["a return", () => resumeAt(THREE_DAYS_ON)]
    ])(
        "%s with no position says that Rio is only the last known place",
        async (_, reopen) => {
            expectLiveRio();
            phone.position = null;
            await reopen();
            expect(textOf("place-note")).toBe("Last known location");
            await wait(11 * SECOND);
            expect(textOf("place-name")).toMatch(
                /Near Rio de Janeiro.*Last known location/
            );
        }
    );

    test("a denial is told, and giving permission back returns there", async () => {
        await setPermission("denied");
        expect(textOf("place-name")).toBe("Busan");
        expect(textOf("place-note")).toMatch(/^Location is off/);
        await setPermission("granted");
        expectLiveRio();
    });

    test("an expired grant is asked for again with one tap", async () => {
        await setPermission("undetermined");
        expect([textOf("place-note"), phone.dialogs]).toEqual([
            "Last known location",
            []
        ]);
        await tapButton("Use my location");
        expectLiveRio();
    });
});

test("far from every bundled city, the header names none", async () => {
    givenCurrentLocation(AN_HOUR_AGO);
    phone.position = { lat: -23.4, lon: -43.19 };
    await launchApp("/today");
    expect([textOf("place-name"), isShown("outfit")]).toEqual(["Current location", true]);
});

describe("choosing the current location", () => {
    beforeEach(async () => {
        givenUser();
        await launchApp("/locations");
    });

    test("gives the position ten seconds from the dialog's answer", async () => {
        const answer = holdNext("dialog");
        phone.position = null;
        await tap("current-location");
        await wait(30 * SECOND);
        await perform(answer);
        await wait(8 * SECOND);
        expect(screen.queryByText(NO_POSITION)).toBeNull();
        await wait(2 * SECOND);
        expect(screen.getByText(NO_POSITION)).toBeOnTheScreen();
    });

    test("says that location is not allowed only until it is", async () => {
        phone.dialogAnswer = "denied";
        await tap("current-location");
        expect(screen.getByText(/not allowed/)).toBeOnTheScreen();
        await setPermission("granted");
        expect(screen.queryByText(/not allowed/)).toBeNull();
    });
});

test("a cache that has run out says so, and gives the cause once", async () => {
    givenUser();
    givenCache(seoul, "2026-10-20T09:00+09:00");
    phone.isConnected = false;
    await launchApp("/today");
    expect(screen.getByText("The saved forecast has run out")).toBeOnTheScreen();
    expect(screen.getAllByText("You are offline.")).toHaveLength(1);
});

test("a cache from after the phone's date is not said to have run out", async () => {
    givenUser();
    givenCache(seoul, THREE_DAYS_ON);
    phone.providerFailure = "clock";
    await launchApp("/today");
    expect(screen.getByText(/Check its date and time/)).toBeOnTheScreen();
    expect(screen.queryByText(/run out/)).toBeNull();
});

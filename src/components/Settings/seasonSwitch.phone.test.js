import { screen } from "expo-router/testing-library";

import env from "@/env";

import { phone } from "@test/phone/phone";
import { launchApp, tap } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenUser, savedPlace, seoul } from "@test/phone/user";

const berlin = savedPlace("Berlin", 52.52, 13.41, "Europe/Berlin");
const mumbai = savedPlace("Mumbai", 19.07, 72.88, "Asia/Kolkata");
const sydney = savedPlace("Sydney", -33.87, 151.21, "Australia/Sydney");
const ALL = ["pollen", "rain", "typhoon"];

const switchedOn = () =>
    screen
        .queryAllByRole("switch", { checked: true })
        .map(({ props }) => props.testID.replace("alerts-", ""));

afterEach(() => jest.restoreAllMocks());

test.each([
    ["Seoul", [seoul], ALL],
    ["Mumbai", [mumbai], ["rain"]],
    ["Berlin", [berlin], ["pollen"]],
    ["Sydney", [sydney], []],
    ["no place", [], ALL]
])("with %s, the seasons that come there start on", async (_, places, seasons) => {
    givenUser({ places, alertsPollen: true, alertsRain: true, alertsTyphoon: true });
    await launchApp("/settings");
    expect(switchedOn()).toEqual(seasons);
});

test("the current location counts as where it is", async () => {
    phone.permissions.location = "granted";
    phone.position = mumbai;
    givenUser({ places: [], alertsPollen: true, alertsRain: true, alertsTyphoon: true });
    await launchApp("/settings");
    expect(switchedOn()).toEqual(["rain"]);
});

test("sample weather belongs to no place, so every season starts on", async () => {
    jest.replaceProperty(env, "forecastUrl", undefined);
    givenUser({ places: [sydney], alertsTyphoon: true });
    await launchApp("/settings");
    expect(switchedOn()).toEqual(["typhoon"]);
});

test("a season turned on outside its region is on everywhere, until it is turned off", async () => {
    givenUser({ places: [berlin], alertsTyphoon: true });
    await launchApp("/settings");
    await tap("alerts-typhoon");
    expect(switchedOn()).toEqual(["typhoon"]);
    expect(stored("settings").seasonsEverywhere).toEqual(["typhoon"]);

    await tap("alerts-typhoon");
    expect(stored("settings")).toMatchObject({
        alertsTyphoon: false,
        seasonsEverywhere: []
    });
});

import { screen } from "expo-router/testing-library";

import PlaceSearch from "@/services/PlaceSearch";
import { MINUTE } from "@/utils/time";

import { takeLog } from "@test/failOnConsole";
import { leaveAndReturn, perform, wait } from "@test/phone/app";
import { holdNext, phone } from "@test/phone/phone";
import { searchProvider } from "@test/phone/provider";
import {
    addCity,
    isShown,
    launchApp,
    search,
    tap,
    tapButton,
    textOf,
    textsOf,
    type
} from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenUser } from "@test/phone/user";

const renameSeoul = async (name) => {
    await tapButton("Rename Seoul");
    await type(screen.getByDisplayValue("Seoul"), name);
    await tapButton("Save");
};

const town = (name) => ({
    name,
    feature_code: "PPL",
    latitude: 48,
    longitude: 9,
    timezone: "Europe/Berlin"
});

beforeEach(() => givenUser());

test.each([
    "<b>x</b>",
    "{{count}}",
    "{{name}}",
    "$t(x)",
    "$t(tab.today)",
    "$&",
    "👨‍👩‍👧".repeat(40)
])("a place named %s is shown as typed everywhere", async (name) => {
    await launchApp("/locations");
    await renameSeoul(name);
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Rename ${name}`)).toBeOnTheScreen();

    await tapButton(`Delete ${name}`);
    expect(screen.getByText(`Delete ${name}?`)).toBeOnTheScreen();
    await tapButton("Cancel");
    await tapButton("Back");
    expect(textOf("place-name")).toBe(name);
});

test("a name that is refused stays in its field, with the reason", async () => {
    const name = "x".repeat(41);
    await launchApp("/locations");
    await renameSeoul(name);
    expect(screen.getByText("Use at most 40 characters.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
    expect(stored("places")[0].name).toBe("Seoul");
});

test("Current location goes when its permission is taken away, and comes back with it", async () => {
    phone.permissions.location = "granted";
    await launchApp("/locations");
    await leaveAndReturn(() => (phone.permissions.location = "denied"));
    expect(isShown("current-location")).toBe(false);
    await leaveAndReturn(() => (phone.permissions.location = "granted"));
    expect(isShown("current-location")).toBe(true);
});

test("a late search reply never replaces a newer one", async () => {
    phone.towns = { Aalen: [town("Aalen")], Nagold: [town("Nagold")] };
    await launchApp("/locations");
    const answerFirst = holdNext("search");
    await search("Aalen");
    expect(phone.holds.has("search")).toBe(false);
    await search("Nagold");
    await perform(answerFirst);
    expect(textsOf("place-result")).toEqual(["Nagold"]);
});

test("a search with no match suggests the nearest large city", async () => {
    await launchApp("/locations");
    await search("Nagold");
    expect(screen.getByText(/^No results.*nearest large city/)).toBeOnTheScreen();
});

test("with location denied, Locations leads to the system's settings", async () => {
    phone.permissions.location = "denied";
    await launchApp("/locations");
    await tap("allow-location");
    expect(phone.hasOpenedSettings).toBe(true);
});

test("a screen reader hears which place is active", async () => {
    await launchApp("/locations");
    expect(
        screen.getByRole("button", { name: "Seoul", selected: true })
    ).toBeOnTheScreen();
});

test("the phone's own language is searched too, even one that the app lacks", async () => {
    const get = jest.spyOn(searchProvider, "get");
    phone.locale = { ...phone.locale, languageCode: "pt" };
    await launchApp("/locations");
    await search("Munique");
    expect(get.mock.calls.map(([, { params }]) => params.language)).toEqual(["en", "pt"]);
});

test("a mistake of the app's own in a search is logged, and not blamed on the provider", async () => {
    jest.spyOn(PlaceSearch, "find").mockRejectedValueOnce(new TypeError("a mistake"));
    await launchApp("/locations");
    await search("Nagold");
    expect(screen.getByRole("alert")).toHaveTextContent(/fault in the app/);
    expect(takeLog()).toContain("a mistake");
});

test("opened long after the launch, Locations lists a place as it is added", async () => {
    await launchApp("/today");
    await wait(MINUTE);
    await tap("place-name");
    await addCity("Tokyo");
    expect(screen.getAllByTestId("place-row")).toHaveLength(2);
});

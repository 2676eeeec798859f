import { screen } from "expo-router/testing-library";

import { phone } from "@test/phone/phone";
import {
    addCity,
    launchApp,
    press,
    search,
    tapButton,
    textOf,
    textsOf,
    type
} from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenUser, seoul } from "@test/phone/user";

const village = (latitude, fields) => ({
    name: "Hausen",
    admin1: "Bavaria",
    country: "Germany",
    feature_code: "PPL",
    latitude,
    longitude: 11,
    timezone: "Europe/Berlin",
    ...fields
});

const openLocations = (user) => {
    givenUser(user);
    return launchApp("/locations");
};

const renameSeoul = async (name) => {
    await openLocations();
    await tapButton("Rename Seoul");
    await type(screen.getByLabelText("Name"), name);
    await tapButton("Save");
};

test("villages of one name in one state are told apart, down to the delete question", async () => {
    phone.towns.Hausen = [
        village(49.7, { admin2: "Upper Franconia" }),
        village(48.9, { admin2: "Lower Bavaria" }),
        village(48.3, { admin2: "Swabia" }),
        village(48.1, { admin2: "Swabia" }),
        village(50.1, { admin1: "Hesse", admin2: "Darmstadt" })
    ];
    await openLocations();
    await search("Hausen");
    expect(textsOf("place-result")).toEqual([
        "HausenUpper Franconia, Bavaria, Germany",
        "HausenLower Bavaria, Bavaria, Germany",
        "HausenSwabia, Bavaria, Germany, 48.30° 11.00°",
        "HausenSwabia, Bavaria, Germany, 48.10° 11.00°",
        "HausenHesse, Germany"
    ]);

    await press(screen.getAllByTestId("place-result")[1]);
    await addCity("Hausen");
    expect(textsOf("place-row")[1]).toContain("Lower Bavaria, Bavaria");
    await tapButton("Delete Hausen (Upper Franconia, Bavaria)");
    expect(
        screen.getByText("Delete Hausen (Upper Franconia, Bavaria)?")
    ).toBeOnTheScreen();
});

test.each([
    ["C", "Weather at a height of 2030 m"],
    ["F", "Weather at a height of 6660 ft"]
])("with °%s, an island whose point is a summit says: %s", async (unit, note) => {
    phone.towns.Pico = [
        village(38, { name: "Pico", feature_code: "ISL", elevation: 2030 })
    ];
    await openLocations({ unit });
    await search("Pico");
    expect(screen.getByTestId("place-result")).toHaveTextContent(note, { exact: false });
});

test("adding a place that is saved already says under which name", async () => {
    await openLocations({ places: [{ ...seoul, name: "Home" }] });
    await addCity("Seoul");
    expect(textOf("toast")).toContain("Already saved as Home");
    expect(stored("places")).toHaveLength(1);
});

test.each([
    ["Кострома", true],
    ["Kostroma", false]
])("no results for %s suggests Latin letters: %s", async (query, isSuggested) => {
    await openLocations();
    await search(query);
    expect(/Latin/.test(screen.getByText(/^No results/).props.children)).toBe(
        isSuggested
    );
});

test.each(["\u2800", "\u202e", "\u2066 \u2069", "\uffa0\ufe0f", "\u0007", "\u{e0041}"])(
    "the invisible name %j is refused",
    async (name) => {
        await renameSeoul(name);
        expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    }
);

test("a typed name loses its direction marks and line breaks", async () => {
    await renameSeoul("\u202eMy\nhome \u2067");
    expect(stored("places")[0].name).toBe("My home");
});

test("so does a name that was stored with them", async () => {
    await openLocations({ places: [{ ...seoul, name: "\u202eHome" }] });
    await tapButton("Delete Home");
    expect(screen.getByText("Delete Home?")).toBeOnTheScreen();
});

test("so does a name from the provider", async () => {
    phone.towns.Hausen = [village(48, { name: "Hausen\u202e", admin1: "\u202eBavaria" })];
    await openLocations();
    await search("Hausen");
    expect(textOf("place-result")).toBe("HausenBavaria, Germany");
});

test("a right-to-left name is set apart, so that the figures after it keep their order", async () => {
    const apart = "\u2068حيفا\u2069";
    await openLocations({ places: [{ ...seoul, name: "حيفا" }], notifyEnabled: true });
    const [notice] = phone.scheduled.values();
    expect(notice.content.title).toContain(`· ${apart} · 15°`);
    await tapButton(`Delete ${apart}`);
    expect(screen.getByText(`Delete ${apart}?`)).toBeOnTheScreen();
});

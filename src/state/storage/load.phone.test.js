import Billing from "@/services/Billing";
import { selectActiveKey, selectWording } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";

import release1 from "@test/fixtures/stored-v1.json";
import {
    dispatch,
    launchStore,
    leaveAndReturn,
    perform,
    select,
    shownTemperature,
    toastKey
} from "@test/phone/app";
import { holdNext, phone } from "@test/phone/phone";
import {
    eraseRecord,
    storeRecord,
    storeText,
    stored,
    storedText
} from "@test/phone/storage";

const RECORDS = ["settings", "places", "entitlement"];
const dataOf = (name) => release1[`outfit/${name}`].data;
const [home, paris] = dataOf("places");

const expectWhole = (names) =>
    names.forEach((name) => {
        expect(select((state) => state[name])).toMatchObject(dataOf(name));
        expect(stored(name)).toMatchObject(dataOf(name));
    });

const DAMAGE = {
    "cut off": (name) => storeText(name, storedText(name).slice(0, 40)),
    empty: (name) => storeText(name, ""),
    null: (name) => storeText(name, "null"),
    "a number": (name) => storeRecord(name, 7),
    "of the wrong shape": (name) => storeRecord(name, name === "places" ? { a: 1 } : [1]),
    unreadable: (name) => phone.unreadableRecords.push(name)
};

beforeEach(() => {
    for (const [key, record] of Object.entries(release1))
        phone.storage.set(key, JSON.stringify(record));
});

test("what the first release stored opens whole", async () => {
    await launchStore();
    expectWhole(RECORDS);
    expect(toastKey()).toBeNull();
    expect(select(selectWording).language).toBe("fr");
    expect(await Billing.restore()).toMatchObject({
        isPremium: true,
        ...dataOf("purchases")
    });
});

describe.each(RECORDS)("the %s record", (name) => {
    const others = RECORDS.filter((other) => other !== name);

    test.each(Object.keys(DAMAGE))(
        "%s costs only itself, is told, and is left alone",
        async (kind) => {
            DAMAGE[kind](name);
            const text = storedText(name);
            phone.permissions.location = "denied";
            await launchStore();
            await leaveAndReturn();
            expectWhole(others);
            expect(toastKey()).toBe(`failure.record.${name}`);
            expect(storedText(name)).toBe(text);
            expect(select(({ settings }) => settings.onboarded)).toBe(true);
        }
    );

    test("missing costs only itself", async () => {
        eraseRecord(name);
        await launchStore();
        expectWhole(others);
        expect(toastKey()).toBeNull();
    });

    test("from a newer version is read, and left alone", async () => {
        storeRecord(name, dataOf(name), 2);
        await launchStore();
        expectWhole(RECORDS);
        expect(phone.writes).not.toContain(name);
    });
});

test("only the user's own change replaces a newer record, and keeps its other fields", async () => {
    storeRecord(
        "settings",
        { ...dataOf("settings"), activeLocationId: "current", hats: 2 },
        2
    );
    phone.permissions.location = "denied";
    await launchStore();
    expect(select(selectActiveKey)).toBe(home.id);
    expect(phone.writes).not.toContain("settings");
    await dispatch(settingsChanged({ unit: "C" }));
    expect(stored("settings")).toMatchObject({ unit: "C", hats: 2 });
});

test("a missing or invalid field takes its default, and the rest stay", async () => {
    const invalid = {
        coldSensitivity: 9,
        notifyTime: "03:00",
        language: "xx",
        alertsRain: undefined
    };
    storeRecord("settings", { ...dataOf("settings"), ...invalid });
    await launchStore();
    expect(select(({ settings }) => settings)).toMatchObject({
        ...dataOf("settings"),
        coldSensitivity: 0,
        notifyTime: "07:00",
        language: "en",
        alertsRain: true
    });
});

test("a damaged place costs only itself", async () => {
    storeRecord("places", [null, { ...home, lat: "north" }, paris]);
    await launchStore();
    expect(select(({ places }) => places)).toEqual([paris]);
    expect(toastKey()).toBe("failure.record.places");
});

test.each([
    ...Object.entries(DAMAGE),
    ["missing", eraseRecord],
    ["from a newer version", (name) => storeRecord(name, stored(name), 2)],
    ["with a broken hour", (name) => storeRecord(name, { ...stored(name), hourly: [{}] })]
])("a snapshot that is %s is quietly fetched again", async (_, damage) => {
    await launchStore();
    damage(`snapshot/${paris.id}`);
    await launchStore();
    expect(phone.requests).toHaveLength(2);
    expect([toastKey(), shownTemperature()]).toEqual([null, 15]);
    expectWhole(RECORDS);
});

test("nothing is written before the load ends, nor for it", async () => {
    phone.isConnected = false;
    const finishReading = holdNext("read places");
    await launchStore();
    expect(select(({ settings }) => settings)).toBeNull();
    await perform(finishReading);
    expectWhole(RECORDS);
    expect(phone.writes).toEqual([]);
});

import { selectActiveKey } from "@/state/selectors";

import {
    dispatch,
    launchStore,
    perform,
    select,
    shownTemperature,
    toastKey
} from "@test/phone/app";
import { holdNext, phone } from "@test/phone/phone";
import { stored } from "@test/phone/storage";
import {
    auckland,
    busan,
    givenCache,
    givenUser,
    savedPlace,
    seoul,
    warmInBusan
} from "@test/phone/user";

import { addPlace, choosePlace, deletePlace, renamePlace } from "./thunks";

const storedNames = () => stored("places").map(({ name }) => name);

beforeEach(() => {
    phone.weather = warmInBusan;
    givenUser({ places: [seoul, busan] });
});

describe("a name", () => {
    beforeEach(launchStore);

    test.each([
        ["is trimmed", "  Home\u3000\n", "Home"],
        ["can be one character", "집", "집"],
        ["is counted after trimming", ` ${"x".repeat(40)} `, "x".repeat(40)],
        ["counts an accent with its letter", "e\u0301".repeat(40), "e\u0301".repeat(40)],
        ["counts a flag once", "🇰🇷".repeat(40), "🇰🇷".repeat(40)]
    ])("%s", async (_, typed, saved) => {
        expect(await dispatch(renamePlace("seoul", typed))).toBeNull();
        expect(storedNames()).toEqual([saved, "Busan"]);
    });

    test.each([
        ["nothing", "", "places.nameEmpty"],
        ["spaces", "   ", "places.nameEmpty"],
        ["invisible characters", "\u200b\u3164", "places.nameEmpty"],
        ["41 letters", "x".repeat(41), "places.nameTooLong"],
        ["41 emoji", "👍🏽".repeat(41), "places.nameTooLong"]
    ])("of %s is refused", async (_, typed, problem) => {
        expect(await dispatch(renamePlace("seoul", typed))).toBe(problem);
        expect(storedNames()).toEqual(["Seoul", "Busan"]);
    });
});

describe("adding", () => {
    test("saves the place with a uuid and a name that fits, and makes it active", async () => {
        const { lat, lon, timezone } = auckland;
        await launchStore();
        await dispatch(addPlace({ name: "a".repeat(60), lat, lon, timezone }));
        const added = stored("places")[2];
        expect(added).toMatchObject({ name: "a".repeat(40), lat, lon, timezone });
        expect(added.id).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
        expect(stored("settings").activeLocationId).toBe(added.id);
    });

    test("a saved place again selects it, under whatever name", async () => {
        await launchStore();
        await dispatch(addPlace({ ...busan, name: "부산" }));
        expect(storedNames()).toEqual(["Seoul", "Busan"]);
        expect(select(selectActiveKey)).toBe("busan");
    });

    test("is refused past 50 places, except to select one of them", async () => {
        const places = Array.from({ length: 49 }, (_, lat) =>
            savedPlace(`T${lat}`, lat, 10)
        );
        givenUser({ places });
        await launchStore();
        expect(await dispatch(addPlace(seoul))).toMatchObject({ isNew: true });
        expect(await dispatch(addPlace(busan))).toBeNull();
        expect(toastKey()).toBe("places.full");
        expect(await dispatch(addPlace(places[7]))).toMatchObject({ isNew: false });
        expect(select(selectActiveKey)).toBe("t7");
        expect(stored("places")).toHaveLength(50);
    });
});

describe("deleting", () => {
    test("a place removes its stored weather, read or not, and no other", async () => {
        givenUser({ places: [seoul, busan, auckland] });
        [seoul, busan, auckland].forEach((place) => givenCache(place));
        await launchStore();
        await dispatch(deletePlace("auckland"));
        expect(select(selectActiveKey)).toBe("seoul");
        await dispatch(deletePlace("seoul"));
        const cached = ["seoul", "busan", "auckland"].filter((id) =>
            stored(`snapshot/${id}`)
        );
        expect(cached).toEqual(["busan"]);
    });

    test.each([
        ["granted", "current"],
        ["denied", null]
    ])("the last place with location %s leaves %s", async (permission, key) => {
        phone.permissions.location = permission;
        givenUser();
        await launchStore();
        await dispatch(deletePlace("seoul"));
        expect(stored("settings").activeLocationId).toBe("current");
        expect(select(selectActiveKey)).toBe(key);
    });
});

describe("while a request runs", () => {
    let answer;
    beforeEach(async () => {
        answer = holdNext("weather");
        await launchStore();
    });

    test("a change of place files the late reply under its own", async () => {
        await dispatch(choosePlace("busan"));
        await perform(answer);
        expect(shownTemperature()).toBe(25);
        expect(stored("snapshot/seoul").locationKey).toBe("seoul");
        await dispatch(choosePlace("seoul"));
        expect(shownTemperature()).toBe(15);
        expect(phone.requests).toHaveLength(2);
    });

    test("a change of place keeps the late failure quiet", async () => {
        await dispatch(choosePlace("busan"));
        phone.providerFailure = "slow";
        await perform(answer);
        expect([toastKey(), shownTemperature()]).toEqual([null, 25]);
    });

    test("deleting the place drops the late reply", async () => {
        await dispatch(deletePlace("seoul"));
        await perform(answer);
        expect(shownTemperature()).toBe(25);
        expect(stored("snapshot/seoul")).toBeUndefined();
    });
});

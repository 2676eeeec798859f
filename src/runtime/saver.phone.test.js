import { addPlace, deletePlace, renamePlace } from "@/state/places/thunks";
import { selectActiveKey, selectSettings } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";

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
import { fillStorage, stored } from "@test/phone/storage";
import { auckland, busan, givenCache, givenUser, seoul } from "@test/phone/user";

const names = () => select(({ places }) => places.map(({ name }) => name));

beforeEach(() => {
    givenUser({ places: [seoul, busan] });
    givenCache(seoul);
});

test("of changes made during a slow write, the last one survives a restart", async () => {
    await launchStore();
    const finishWriting = holdNext("write settings");
    for (const coldSensitivity of [1, 2, -2])
        await dispatch(settingsChanged({ coldSensitivity }));
    await perform(finishWriting);
    await launchStore();
    expect(select(selectSettings).coldSensitivity).toBe(-2);
});

test("launch reads only the active place's snapshot", async () => {
    givenCache(busan);
    holdNext("read snapshot/busan");
    await launchStore();
    expect(shownTemperature()).toBe(15);
    expect(phone.holds.has("read snapshot/busan")).toBe(true);
});

describe("with the storage full", () => {
    test("the other places' weather makes room, and nobody is told", async () => {
        givenCache(busan);
        fillStorage();
        await launchStore();
        await dispatch(renamePlace("seoul", "A longer name"));
        expect(stored("places")[0].name).toBe("A longer name");
        expect(["seoul", "busan"].filter((id) => stored(`snapshot/${id}`))).toEqual([
            "seoul"
        ]);
        expect(toastKey()).toBeNull();
    });

    test("a change that cannot be saved is told, kept, and saved when there is room", async () => {
        fillStorage();
        await launchStore();
        await dispatch(renamePlace("seoul", "A longer name"));
        expect(toastKey()).toBe("failure.saving");
        expect(names()).toEqual(["A longer name", "Busan"]);
        expect(stored("places")).toEqual([seoul, busan]);

        phone.capacity = Infinity;
        await leaveAndReturn();
        expect(stored("places")[0].name).toBe("A longer name");
    });
});

describe("killed between two writes", () => {
    const killBefore = async (record, action) => {
        await launchStore();
        holdNext(`write ${record}`);
        await dispatch(action);
        await launchStore();
    };

    test("of adding a place, it has the place and still shows the old one", async () => {
        await killBefore("settings", addPlace(auckland));
        expect(names()).toEqual(["Seoul", "Busan", "Auckland"]);
        expect([select(selectActiveKey), toastKey()]).toEqual(["seoul", null]);
    });

    test.each(["settings", "snapshot/seoul"])(
        "of deleting the active place, before %s, it finishes the job",
        async (record) => {
            await killBefore(record, deletePlace("seoul"));
            expect(names()).toEqual(["Busan"]);
            expect([select(selectActiveKey), shownTemperature()]).toEqual(["busan", 15]);
            expect(stored("snapshot/seoul")).toBeUndefined();
        }
    );
});

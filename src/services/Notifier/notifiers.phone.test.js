import { HOUR } from "@/utils/time";

import { killApp, setClock, wait } from "@test/phone/app";
import { tapNotification } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import { storeRecord, storeText, stored } from "@test/phone/storage";

import PhoneNotifier from ".";
import createLocalNotifier from "./localNotifier";

const noticeAt = (clock, id = clock) => ({
    id,
    fireAt: new Date(`2026-11-10T${clock}+09:00`).toISOString(),
    title: "Title",
    body: `Due at ${clock}`,
    locationKey: "seoul",
    date: "2026-11-11"
});
const [ten, noon] = [noticeAt("10:00"), noticeAt("12:00")];

test.each([
    ["phone's", () => PhoneNotifier],
    ["local", createLocalNotifier]
])("the %s Notifier lists, replaces by id, and cancels", async (_, create) => {
    const notifier = create();
    const moved = noticeAt("11:00", ten.id);
    for (const notice of [ten, noon, moved]) await notifier.schedule(notice);
    await notifier.cancel(noon.id);
    expect(await notifier.scheduled()).toEqual([moved]);
});

test("the phone shows a notice that fires while the app is open", async () => {
    PhoneNotifier.listen({ onTap: () => {} });
    const behaviour = await phone.notificationHandler.handleNotification();
    expect(behaviour).toMatchObject({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true
    });
});

test("the phone's notice has a sound", async () => {
    await PhoneNotifier.schedule(ten);
    expect(phone.scheduled.get(ten.id).content.sound).toBe(true);
});

test("a tap gives the notice's date, whether or not it launched the app", async () => {
    await PhoneNotifier.schedule(ten);
    const { data } = phone.scheduled.get(ten.id).content;
    const onTap = jest.fn();
    tapNotification(data);
    PhoneNotifier.listen({ onTap });
    tapNotification(data);
    expect(onTap.mock.calls).toEqual(Array(2).fill([{ date: "2026-11-11" }]));
});

describe("the local Notifier", () => {
    let shown;
    const start = () => {
        shown = [];
        const notifier = createLocalNotifier();
        notifier.listen({ onShow: (notice) => shown.push(notice) });
        return notifier;
    };

    test("fires each notice once, at its time, unless replaced or cancelled", async () => {
        const notifier = start();
        const moved = noticeAt("11:00", ten.id);
        await Promise.all([ten, noon, moved].map(notifier.schedule));
        await notifier.cancel(noon.id);
        await wait(1.9 * HOUR);
        expect(shown).toEqual([]);
        await wait(24 * HOUR);
        expect(shown).toEqual([moved]);
        expect(await notifier.scheduled()).toEqual([]);
    });

    test("keeps its notices on disk, and after a restart fires those still ahead", async () => {
        await Promise.all([ten, noon].map(start().schedule));
        expect(stored("notices")).toEqual([ten, noon]);
        await killApp();
        setClock("2026-11-10T11:00+09:00");
        expect(await start().scheduled()).toEqual([noon]);
        await wait(HOUR);
        expect(shown).toEqual([noon]);
    });

    test.each([
        ["cut off", () => storeText("notices", "[{")],
        ["of the wrong shape", () => storeRecord("notices", { a: 1 })],
        ["full of junk", () => storeRecord("notices", [null, 7, { fireAt: "soon" }])],
        ["unreadable", () => phone.unreadableRecords.push("notices")]
    ])("starts afresh from a record that is %s", async (_, damage) => {
        damage();
        const notifier = start();
        await notifier.schedule(ten);
        expect(await notifier.scheduled()).toEqual([ten]);
    });
});

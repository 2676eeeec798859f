import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { MINUTE } from "@/utils/time";

import {
    leaveAndReturn,
    perform,
    resumeAt,
    setAppState,
    setClock,
    wait
} from "@test/phone/app";
import { tapNotification } from "@test/phone/notifications";
import { phone } from "@test/phone/phone";
import { launchApp, tap, tapWidget, textOf } from "@test/phone/screens";
import { auckland, givenUser } from "@test/phone/user";
import { inSeoul } from "@test/weather";

const launchAt = (time, route) => {
    setClock(time);
    return launchApp(route);
};

beforeEach(() => givenUser());

test.each([
    ["17:59", "/today"],
    ["18:00", "/tomorrow"]
])("at %s the app opens on %s", async (clock, route) => {
    await launchAt(inSeoul(clock));
    expect(screen).toHavePathname(route);
});

test("the day and the hour are the place's, not the phone's", async () => {
    phone.zone = "America/Los_Angeles";
    givenUser({ places: [auckland] });
    await launchAt("2026-06-11T20:00Z");
    expect(screen).toHavePathname("/today");
    expect(screen.getByText("Fri 12 Jun")).toBeOnTheScreen();
    expect(textOf("updated")).toBe("Updated 13:00");

    await launchAt("2026-06-12T07:00Z");
    expect(screen).toHavePathname("/tomorrow");
});

test("left on Tomorrow on Monday at 21:00, it resumes on Today on Tuesday at 07:00", async () => {
    await launchAt(inSeoul("21:00"));
    await resumeAt("2026-11-10T07:00+09:00");
    expect(screen).toHavePathname("/today");
    expect(screen.getByText("Tue 10 Nov")).toBeOnTheScreen();
});

test("a chosen period outlasts a short absence, but not midnight", async () => {
    await launchAt(inSeoul("09:00"));
    await tap("period-evening");
    await resumeAt(inSeoul("17:00"));
    expect(screen.getByTestId("period-evening")).toBeSelected();
    await resumeAt("2026-11-10T09:00+09:00");
    expect(screen.getByTestId("period-day")).toBeSelected();
});

test("18:00 changes the tab on a return, but never while someone is looking", async () => {
    await launchAt(inSeoul("17:59"));
    await wait(2 * MINUTE);
    await leaveAndReturn();
    expect(screen).toHavePathname("/today");

    await launchAt(inSeoul("17:59"));
    await resumeAt(inSeoul("18:01"));
    expect(screen).toHavePathname("/tomorrow");
});

test("someone who has yet to leave at 18:15 gets Today", async () => {
    givenUser({ leaveHour: 19, homeHour: 8 });
    await launchAt(inSeoul("18:15"));
    expect(screen).toHavePathname("/today");
});

test("onboarding leads to Today in the evening too, with no way back", async () => {
    givenUser({ onboarded: false });
    await launchAt(inSeoul("19:00"));
    for (let step = 0; step < 3; step++) await tap("next");
    expect(screen).toHavePathname("/today");
    expect(router.canGoBack()).toBe(false);
});

test.each([
    ["2026-11-10", "/tomorrow"],
    ["2026-11-09", "/today"],
    ["2026-11-08", "/today"]
])("on the 9th, a notice for %s opens %s on its first tab", async (date, route) => {
    await launchAt(inSeoul("09:00"), route);
    await tap("period-evening");
    await tap("tab-settings");
    await leaveAndReturn(() => tapNotification({ date }));
    expect(screen).toHavePathname(route);
    expect(screen.getByTestId("period-day")).toBeSelected();
});

test("a return to Forecast stays there, and still clears Today's choice", async () => {
    await launchAt(inSeoul("17:00"));
    await tap("period-evening");
    await tap("tab-forecast");
    await resumeAt(inSeoul("19:00"));
    expect(screen).toHavePathname("/forecast");
    await tap("tab-today");
    expect(screen.getByTestId("period-now")).toBeSelected();
});

describe("in the evening, Today is where", () => {
    test("a widget's link launches", async () => {
        await launchAt(inSeoul("19:00"), "/today");
        expect(screen).toHavePathname("/today");
    });

    test("a notification launches, once", async () => {
        tapNotification();
        await launchAt(inSeoul("19:00"));
        expect(screen).toHavePathname("/today");
        await launchApp();
        expect(screen).toHavePathname("/tomorrow");
    });

    // The system tells of the tap and of the return in either order.
    describe.each([
        ["a widget", tapWidget],
        ["a notification", tapNotification]
    ])("%s resumes", (_, tapOutside) => {
        const comeBack = () => setAppState("active");
        test.each([
            ["before", [tapOutside, comeBack]],
            ["after", [comeBack, tapOutside]]
        ])("heard %s the return", async (_, steps) => {
            await launchAt(inSeoul("17:00"));
            setAppState("background");
            setClock(inSeoul("19:00"));
            for (const step of steps) await perform(step);
            expect(screen).toHavePathname("/today");
        });

        test("from Settings", async () => {
            await launchAt(inSeoul("19:00"), "/settings");
            await leaveAndReturn(tapOutside);
            expect(screen).toHavePathname("/today");
        });
    });
});

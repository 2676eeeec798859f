import { screen } from "expo-router/testing-library";

import { MINUTE, SECOND } from "@/utils/time";

import { setClock, wait } from "@test/phone/app";
import { AN_HOUR_AGO, phone } from "@test/phone/phone";
import {
    isShown,
    itemsShown,
    launchApp,
    press,
    pullToRefresh,
    tap,
    tapButton,
    textOf,
    textsOf
} from "@test/phone/screens";
import {
    givenCache,
    givenCurrentLocation,
    givenUser,
    northOfSeoul,
    seoul
} from "@test/phone/user";
import { inSeoul } from "@test/weather";

import Today from "./Today";

const HEAVY = ["heavyCoat", "knit", "warmTrousers"];

beforeEach(() => givenUser());

test("fetched on Thursday at 23:00 and offline on Friday at 07:00, it shows Friday", async () => {
    phone.weather = (_, day) => (day === 1 ? { feelsLikeC: 6 } : {});
    givenCache(seoul, "2026-11-12T23:00+09:00");
    phone.isConnected = false;
    setClock("2026-11-13T07:00+09:00");
    await launchApp();
    expect(itemsShown()).toEqual(HEAVY);
    expect(isShown("stale")).toBe(true);
    expect(textOf("updated")).toBe("Updated Thu 12 Nov, 23:00");

    await tap("tab-forecast");
    const dates = textsOf("day-row").map((row) => row.match(/\d+ Nov/)[0]);
    expect(dates).toEqual(["13 Nov", "14 Nov", "15 Nov", "16 Nov", "17 Nov"]);
    expect(textsOf("day-max")).toEqual(["6°", "15°", "15°", "15°", "15°"]);
});

test("the current location, moved 2 km and offline, shows its cached outfit", async () => {
    phone.weather = () => ({ feelsLikeC: 6 });
    givenCurrentLocation(AN_HOUR_AGO);
    Object.assign(phone, { position: northOfSeoul(2), isConnected: false });
    await launchApp();
    expect(itemsShown()).toEqual(HEAVY);
});

test("an open screen follows the clock through midnight, offline too", async () => {
    phone.weather = (_, day) => (day === 1 ? { feelsLikeC: 6 } : {});
    givenCache(seoul, inSeoul("22:00"));
    phone.isConnected = false;
    setClock(inSeoul("23:59"));
    await launchApp("/today");
    expect(textOf("temperature")).toBe("15°");

    await wait(MINUTE);
    expect(screen).toHavePathname("/today");
    expect(screen.getByText("Tue 10 Nov")).toBeOnTheScreen();
    expect(itemsShown()).toEqual(HEAVY);
});

test("a tapped hour changes the cards and not the header, and has a way back", async () => {
    phone.weather = (hour) => (hour === 14 ? { feelsLikeC: 6 } : {});
    await launchApp();
    const hours = screen.getAllByTestId("hour");
    expect(hours).toHaveLength(24);
    await press(hours[14 - 9]);
    expect(itemsShown()).toEqual(HEAVY);
    expect(textOf("temperature")).toBe("15°");

    await tapButton("14:00, Back to all day");
    expect(itemsShown()).toContain("jacket");
});

test("a row opens Day Detail, whose way back is Forecast", async () => {
    await launchApp("/forecast");
    await press(screen.getAllByTestId("day-row")[4]);
    expect(screen).toHavePathname("/day/2026-11-14");
    for (const period of ["Morning", "Afternoon", "Evening"])
        expect(screen.getByText(period)).toBeOnTheScreen();
    await tapButton("Back");
    expect(screen).toHavePathname("/forecast");
});

test("a row with no hours reads No forecast", async () => {
    phone.weather = (_, day) => (day === 2 ? null : {});
    await launchApp("/forecast");
    expect(textsOf("day-row")[2]).toBe("Thursday 12 Nov––No forecast");
});

test.each(["2026-11-09", "2026-11-15", "soon"])(
    "Day Detail for %s is outside the forecast",
    async (date) => {
        await launchApp(`/day/${date}`);
        expect(screen.getByText(/not in the five-day forecast/)).toBeOnTheScreen();
        await tapButton("Go to the forecast");
        expect(screen).toHavePathname("/forecast");
    }
);

test("with no cache, Retry counts down the minute and then works", async () => {
    phone.providerFailure = "slow";
    await launchApp();
    expect(screen.getByText(/too slow/)).toBeOnTheScreen();
    await wait(30 * SECOND);
    expect(textOf("retry")).toMatch(/^Retry in 3[01] s$/);
    expect(screen.getByTestId("retry")).toBeDisabled();

    phone.providerFailure = null;
    await wait(31 * SECOND);
    await tap("retry");
    expect(textOf("temperature")).toBe("15°");
    expect(phone.requests).toHaveLength(2);
});

test("pull to refresh says when it can run, and runs then", async () => {
    await launchApp();
    await pullToRefresh();
    expect(textOf("toast")).toMatch(/refresh again in (59|60) s/);

    phone.weather = () => ({ feelsLikeC: 6 });
    await wait(MINUTE);
    await pullToRefresh();
    expect([textOf("temperature"), textOf("updated")]).toEqual(["6°", "Updated 09:01"]);
});

test("a screen that throws gives a translated message and a way to try again", async () => {
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    let isBroken = true;
    const Fragile = () => {
        if (isBroken) throw new Error("Broken on purpose");
        return <Today />;
    };
    givenUser({ language: "ko" });
    await launchApp("/today", { "(tabs)/today": Fragile });
    logged.mockRestore();
    expect(screen.getByRole("heading")).toHaveTextContent(/^[가-힣 ]+$/);

    isBroken = false;
    await tap("retry");
    expect(textOf("temperature")).toBe("15°");
});

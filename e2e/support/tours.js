import { expect } from "@playwright/test";

import { HOUR, MINUTE, SECOND } from "./clock";
import { denyLocation, launchOffline } from "./device";
import { faults } from "./provider";
import { onboarded } from "./storage";

/** Each language, with its word for Today. */
export const LANGUAGES = {
    en: "Today",
    ko: "오늘",
    ja: "今日",
    "zh-Hans": "今天",
    es: "Hoy",
    fr: "Aujourd"
};

export const JULY_MORNING = "2026-07-15T09:00+09:00";

/** A day that fills the screen: a swing, strong sun, and then rain. */
export const eventfulDay = (hour, day) => ({
    feels: (hour >= 11 && hour < 18 ? 24 : 13) - day,
    temp: (hour >= 11 && hour < 18 ? 27 : 16) - day,
    uv: hour >= 10 && hour < 15 ? 8 : 0,
    ...(hour >= 18 && hour < 21 && { chance: 70, code: 61 })
});

const stopsFor = (look) => async (name, landmark) => {
    await expect(landmark.first(), name).toBeVisible();
    await look(name);
};

/** Walks through every screen from a fresh install, and calls `look(name)` at each. */
export async function tourScreens(
    { app, clock, context, page, provider },
    language,
    look
) {
    const { get, tap } = app;
    const stop = stopsFor(look);
    const placeButton = (index) => get("place-row").getByRole("button").nth(index);
    provider.weather = eventfulDay;
    await clock.set(JULY_MORNING);
    await denyLocation(context);

    await page.goto("/");
    await tap(`language-${language}`);
    await stop("Onboarding: language", page.locator(`html[lang="${language}"]`));
    await tap("next", "use-location");
    await get("place-query").fill("Seoul");
    await expect(page.getByText("GeoNames")).toBeVisible();
    await stop("Onboarding: place", page.getByRole("alert"));
    await get("place-result").first().click();
    await get("sensitivity").press("ArrowRight");
    await tap("home-later", "notify");
    await stop("Onboarding: comfort", page.getByRole("switch", { checked: true }));

    await tap("next");
    await stop("Today", get("plan-step"));
    await tap("period-afternoon");
    await stop("Today: a period", get("item-parasol"));
    await get("outfit").getByTestId("item-parasol").click();
    await tap("swap-none");
    await stop("The sheet of an accessory", get("too-cold"));
    await tap("sheet-close");
    await get("outfit").getByTestId("item-lightTrousers").click();
    await tap("swap-skirt", "too-cold");
    await stop("The sheet of a garment", get("too-cold"));
    await tap("sheet-close");
    await get("hour").nth(10).click();
    await stop("Today: an hour", get("hour-back"));
    await tap("tab-tomorrow");
    await expect(get("period-day")).toBeVisible();
    await stop("Tomorrow", get("plan-step"));
    await tap("tab-forecast");
    await stop("Forecast", get("day-row"));
    await get("day-row").nth(2).click();
    await stop("Day Detail", get("plan-step"));

    await tap("place-name");
    await stop("Locations", get("place-row"));
    await placeButton(1).click();
    await get("place-row").getByRole("textbox").fill("");
    await page.keyboard.press("Enter");
    await stop("Locations: a refused name", page.getByRole("alert"));
    await placeButton(1).click();
    await placeButton(2).click();
    await stop("Locations: deleting", page.getByRole("alert"));
    await page.goBack();

    await tap("tab-settings");
    await stop("Settings", get("next-notice"));
    await tap("notify-time");
    await stop("Premium", get("buy"));
    await get("buy").first().click();
    await stop("Premium: bought", page.getByRole("status").getByText(/2026/));
    await page.goBack();
    await tap("notify-time");
    await stop("Settings: the time picker", get("notify-minute-30"));
}

/** As `tourScreens`, through the states in which something is missing or has failed. */
async function tourTroubles({ app, clock, context, page, provider }, language, look) {
    const { get, tap } = app;
    const stop = stopsFor(look);
    const message = page.getByRole("heading", { level: 2 });
    await denyLocation(context);

    await app.open("/today", onboarded({ places: [], language }));
    await expect(get("tab-today")).toContainText(LANGUAGES[language]);
    await stop("No place", page.getByRole("button").nth(1));
    provider.fault = faults.status(500);
    await tap("place-name");
    await get("place-query").fill("Seoul");
    await stop("A failed search", get("retry"));

    provider.fault = faults.hang;
    await get("place-result").first().click();
    await expect.poll(() => provider.forecasts).toHaveLength(1);
    await stop("Loading", message);
    await clock.pass(15 * SECOND);
    await stop("No weather", get("retry"));

    provider.fault = null;
    provider.weather = () => ({ temp: -12, feels: -18, chance: 100, code: 73, wind: 45 });
    await clock.pass(MINUTE);
    await tap("retry");
    await expect(get("outfit")).toBeVisible();
    await launchOffline(page);
    await app.reopenAfter(22 * HOUR, "/today");
    await stop("A toast", get("toast"));
    await get("toast").getByRole("button").click();
    await expect(get("stale")).toBeVisible();
    await stop("Stale, in deep winter", get("plan-step"));
    await tap("tab-forecast");
    await stop("Forecast in deep winter", get("day-row"));

    await page.goto("/day/2030-01-01");
    await stop("A day outside the forecast", page.getByRole("heading"));
    await page.goto("/nowhere");
    await stop("No such page", page.getByRole("heading"));
}

export const TOURS = {
    "every screen": tourScreens,
    "every empty and failed state": tourTroubles
};

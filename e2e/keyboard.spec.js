import { JACKET } from "./support/app";
import { expect, test } from "./support/test";

const MAX_TABS = 60;

const isFocused = (target) => target.evaluate((node) => node === document.activeElement);

/** Reaches `target` with the Tab key, and presses `key` on it. */
const use = async (target, key = "Enter") => {
    const { keyboard } = target.page();
    for (let tabs = 0; tabs < MAX_TABS && !(await isFocused(target)); tabs += 1)
        await keyboard.press("Tab");
    await expect(target).toBeFocused();
    await expect(target).not.toHaveCSS("outline-style", "none");
    await keyboard.press(key);
};

test("onboarding and the weather screens work by keyboard alone", async ({
    app,
    page,
    provider
}) => {
    const { get } = app;
    provider.weather = (hour) => hour >= 12 && { feels: 18 };
    await page.goto("/");
    await use(get("next"));
    await use(get("place-query"), "S");
    await page.keyboard.type("eoul");
    await use(get("place-result").filter({ hasText: "Seoul" }));
    await use(get("sensitivity"), "ArrowRight");
    await page.keyboard.press("ArrowRight");
    await use(get("notify"), "Space");
    await expect(get("notify")).toBeChecked();
    await use(get("next"));
    await app.expectOutfit(["coat", "longSleeve", "jeans"]);

    await use(get("period-afternoon"), "Space");
    await app.expectOutfit(JACKET);
    await use(get("hour").nth(1));
    await use(app.button("10:00, Back to all day"));
    await expect(get("period-day")).toHaveAttribute("aria-selected", "true");
    await use(page.getByRole("button", { name: "Refresh" }));
    await use(app.button("Dismiss"));
    await expect(get("toast")).toBeHidden();

    await use(get("tab-tomorrow"));
    await app.expectRoute("/tomorrow");
    await use(get("tab-forecast"));
    await use(get("day-row").nth(2));
    await app.expectRoute("/day/2026-11-14");
    await use(app.button("Back"));
    await app.expectRoute("/forecast");
});

test("Settings, Premium and Locations work by keyboard alone", async ({ app, page }) => {
    const { get, button } = app;
    await app.open("/settings");
    await use(get("unit-F"), "Space");
    await expect(get("unit-F")).toBeChecked();
    await use(get("notify-time"));
    await use(get("buy").first());
    await app.expectText("Premium is on");
    await use(button("Back"));
    await use(get("notify-time"));
    await use(get("notify-hour-05"));
    await expect(get("notify-time")).toContainText("05:00");

    await use(button("Locations"));
    await use(button("Rename Seoul"));
    await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
    await page.keyboard.press("ControlOrMeta+A");
    await page.keyboard.type("Home\n");
    await use(button("Delete Home"));
    await use(button("Delete"));
    await app.expectText("No places yet.");
});

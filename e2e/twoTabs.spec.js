import { driveApp } from "./support/app";
import { expect, test } from "./support/test";

const openTwice = async ({ app, context }, route) => {
    await app.open(route);
    const page = await context.newPage();
    await page.goto(route);
    return [app, driveApp(page)];
};

test("places added in two browser tabs are all kept", async ({ page, world }) => {
    const [first, second] = await openTwice(world, "/locations");
    await expect(second.get("place-row")).toHaveCount(1);
    await first.addCity("Tokyo");
    await expect(second.get("place-row")).toContainText(["Seoul", "Tokyo"]);
    await second.addCity("Madrid");
    await page.goto("/locations");
    await expect(first.get("place-row")).toContainText(["Seoul", "Tokyo", "Madrid"]);
});

test("settings changed in two browser tabs show in both", async ({ world }) => {
    const [first, second] = await openTwice(world, "/settings");
    await expect(second.get("unit-C")).toBeChecked();
    await first.tap("unit-F");
    await second.tap("language-es");
    for (const tab of [first, second]) {
        await expect(tab.get("tab-today")).toContainText("Hoy");
        await expect(tab.get("unit-F")).toBeChecked();
    }
});

import { COAT, JACKET, SHORT_SLEEVES } from "./support/app";
import { BUSAN, SEOUL, coolerInSeoul } from "./support/places";
import {
    fillStorage,
    onboarded,
    readStored,
    record,
    writeStored
} from "./support/storage";
import { expect, test } from "./support/test";

const CUT_OFF = '{"version":1,"data":{"onboa';
const STORED = onboarded({ places: [SEOUL, BUSAN], coldSensitivity: 2 });

test("every setting survives a restart", async ({ app, page }) => {
    await app.open("/settings");
    await app.tap("unit-F", "alerts-rain", "notify", "language-es");
    await app.get("sensitivity").press("Home");
    await expect(page.locator("html")).toHaveAttribute("lang", "es");

    await page.reload();
    await expect(app.get("tab-today")).toContainText("Hoy");
    for (const testId of ["unit-F", "notify", "language-es", "alerts-pollen"])
        await expect(app.get(testId)).toBeChecked();
    await expect(app.get("alerts-rain")).not.toBeChecked();
    await expect(app.get("sensitivity")).toHaveAttribute("aria-valuenow", "-2");
});

test("damaged settings cost no place, and are not written over", async ({
    app,
    page
}) => {
    await app.open("/today", { ...STORED, settings: CUT_OFF });
    await expect(app.get("toast")).toContainText("settings could not be read");
    await app.expectOutfit(JACKET);
    await app.tap("place-name");
    await expect(app.get("place-row")).toContainText(["Seoul", "Busan"]);
    expect(await readStored(page, "settings")).toBe(CUT_OFF);
});

test("damaged places cost no setting, and are not written over", async ({
    app,
    page
}) => {
    await app.open("/today", { ...STORED, places: CUT_OFF });
    await expect(app.get("toast")).toContainText("places could not be read");
    await app.button("Add a city").click();
    expect(await readStored(page, "places")).toBe(CUT_OFF);
    await app.addCity("Seoul");
    await app.expectOutfit(COAT);
});

test("one damaged place costs only itself", async ({ app }) => {
    const places = record([{ ...SEOUL, lat: "north" }, BUSAN]);
    await app.open("/today", { ...STORED, places });
    await expect(app.get("toast")).toContainText("places could not be read");
    await expect(app.get("place-name")).toHaveText("Busan");
    await app.expectOutfit(COAT);
});

test("a damaged purchase is restored from the store's own record", async ({
    app,
    page
}) => {
    await app.open("/premium", STORED);
    await app.get("buy").last().click();
    await app.expectText("Premium is active until 12 November 2027.");
    await writeStored(page, "entitlement", CUT_OFF);

    await page.goto("/settings");
    await expect(app.get("toast")).toContainText("Restore it in Settings.");
    await app.tap("restore", "tab-today");
    await app.expectOutfit(COAT);
    await expect(app.get("ad")).toBeHidden();
});

test("damaged weather is fetched again", async ({ app }) => {
    await app.open("/today", { ...STORED, "snapshot/seoul": record({ hourly: 7 }) });
    await app.expectOutfit(COAT);
});

test("records of a newer release are used, and not written over", async ({
    app,
    page
}) => {
    const settings = record({ ...JSON.parse(STORED.settings).data, hatSize: 58 }, 99);
    await app.open("/today", { ...STORED, settings });
    await app.expectOutfit(COAT);
    expect(await readStored(page, "settings")).toBe(settings);
});

test("full storage gives up other places' weather to save a change", async ({
    app,
    page,
    provider
}) => {
    provider.weather = coolerInSeoul;
    await app.open("/today", onboarded({ places: [BUSAN, SEOUL] }));
    await app.expectOutfit(SHORT_SLEEVES);
    await app.switchPlace("Seoul");
    await app.expectOutfit(JACKET);
    await fillStorage(page);

    await app.tap("place-name");
    await app.rename("Seoul", "Home in the capital");
    await expect.poll(() => readStored(page, "snapshot/busan")).toBeNull();
    await page.goto("/today");
    await expect(app.get("place-name")).toHaveText("Home in the capital");
});

test("storage that stays full says so, and loses nothing", async ({ app, page }) => {
    await app.open("/today", STORED);
    await app.expectOutfit(COAT);
    await fillStorage(page);

    await app.tap("place-name");
    await app.rename("Seoul", "Home in the capital");
    await expect(app.get("toast")).toContainText("Your changes could not be saved.");
    await page.reload();
    await expect(app.get("place-row")).toContainText(["Seoul", "Busan"]);
});

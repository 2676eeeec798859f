import { JACKET } from "./support/app";
import { layoutFaults } from "./support/layoutFaults";
import { SEOUL, town } from "./support/places";
import { faults } from "./support/provider";
import { readStored, record, writeStored } from "./support/storage";
import { expect, test } from "./support/test";

const FAMILY = "👨‍👩‍👧";

test.beforeEach(async ({ app, provider }) => {
    await app.open("/locations");
    // A fault that is meant for the search must not meet the launch's forecast.
    await expect.poll(() => provider.forecasts).toHaveLength(1);
});

test("a city is found however it is typed", async ({ app }) => {
    const queries = {
        Seoul: ["seoul", " SEOUL ", "ｓｅｏｕｌ", "서울", "ソウル", "Séoul"],
        "São Paulo": ["Sao Paulo"],
        Tromsø: ["Tromso"],
        Sendai: ["仙台市"],
        Chicago: ["Chicago, Illinois"],
        Beijing: ["北京"]
    };
    for (const [city, variants] of Object.entries(queries)) {
        for (const typed of variants) {
            await app.get("place-query").clear();
            await expect(app.get("place-result")).toHaveCount(0);
            await app.get("place-query").pressSequentially(typed);
            await expect(app.get("place-result").first(), typed).toContainText(city);
            await expect(app.get("place-query")).toHaveValue(typed);
        }
    }
});

test("the two Portlands can be told apart", async ({ app }) => {
    await app.get("place-query").fill("Portland");
    await expect(app.get("place-result")).toContainText(["Oregon", "Maine"]);
});

test("a late reply never replaces a newer one", async ({ app, page, provider }) => {
    const releases = [];
    provider.towns = [town("Boseong"), town("Damyang")];
    provider.fault = faults.held(releases);
    await app.get("place-query").fill("Boseong");
    await expect.poll(() => releases).toHaveLength(1);
    provider.fault = null;
    await app.get("place-query").fill("Damyang");
    await expect(app.get("place-result")).toContainText(["Damyang"]);

    await Promise.all([page.waitForEvent("requestfinished"), releases[0]()]);
    await app.tap("place-result");
    await expect(app.get("place-row")).toContainText(["Seoul", "Damyang"]);
});

test("a failed search can be tried again", async ({ app, provider }) => {
    provider.towns = [town("Boseong")];
    provider.fault = faults.reset;
    await app.get("place-query").fill("Boseong");
    await app.expectText("The place search can't be reached.");

    provider.fault = null;
    await app.tap("retry");
    await expect(app.get("place-result")).toHaveText("BoseongJeollanam-do, South Korea");
});

test("a query of over 100 characters is refused, and never sent", async ({
    app,
    provider
}) => {
    await app.get("place-query").fill("x".repeat(101));
    await app.expectText("Use at most 100 characters.");
    await app.get("place-query").fill("x".repeat(100));
    await app.expectText("No results. Try the nearest large city.");
    expect(provider.searches.filter(({ name }) => name.length > 100)).toEqual([]);
});

test("a hostile name is only ever text", async ({ app, page }) => {
    let previous = "Seoul";
    for (const name of [
        "<b>x</b>",
        "{{count}}",
        "$t(x)",
        "$t(appName)",
        FAMILY.repeat(40)
    ]) {
        await app.rename(previous, name);
        await app.button(`Delete ${name}`).click();
        await expect(page.getByRole("alert")).toHaveText(`Delete ${name}?`);
        await app.button("Cancel").click();
        await app.button("Back").click();
        await expect(app.get("place-name")).toHaveText(name);
        await app.expectOutfit(JACKET);
        expect(await layoutFaults(page)).toEqual([]);
        await app.tap("place-name");
        previous = name;
    }
});

test("a hostile name from the provider is only ever text", async ({ app, provider }) => {
    const name = "<img src=x onerror=alert(1)>";
    provider.towns = [town(name)];
    await app.addCity(name);
    await app.button("Back").click();
    await expect(app.get("place-name")).toHaveText(name);
});

test("a name is trimmed, and must have 1 to 40 characters", async ({ app }) => {
    const problems = {
        "   ": "Enter a name.",
        [FAMILY.repeat(41)]: "at most 40 characters"
    };
    for (const [name, problem] of Object.entries(problems)) {
        await app.rename("Seoul", name);
        await app.expectText(problem);
        await app.button("Cancel").click();
    }
    await app.rename("Seoul", ` ${"x".repeat(40)} `);
    await expect(app.button("x".repeat(40))).toBeVisible();
});

test("adding a saved place again selects it", async ({ app }) => {
    await app.addCity("Busan");
    await app.addCity("Seoul");
    await expect(app.get("toast")).toContainText("Already saved as Seoul");
    await expect(app.get("place-row")).toHaveCount(2);
    await app.button("Back").click();
    await expect(app.get("place-name")).toHaveText("Seoul");
});

test("fifty places are all listed, and one more is refused", async ({ app, page }) => {
    const places = Array.from({ length: 50 }, (_, lat) => ({
        ...SEOUL,
        id: `${lat}`,
        lat
    }));
    await writeStored(page, "places", record(places));
    await page.reload();
    await app.addCity("Lyon");
    await expect(app.get("toast")).toContainText("at most 50 places");
    await expect(app.get("place-row")).toHaveCount(50);
});

test("deleting a place deletes its weather", async ({ app, page }) => {
    await expect.poll(() => readStored(page, "snapshot/seoul")).not.toBeNull();
    await app.deletePlace("Seoul");
    await expect.poll(() => readStored(page, "snapshot/seoul")).toBeNull();
});

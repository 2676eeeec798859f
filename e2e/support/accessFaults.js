import axe from "axe-core";

const TARGETS = `a, input, button,
    [role=button], [role=tab], [role=radio], [role=switch], [role=slider]`;
const THUMB = 44;

// The bar is 4.5:1, not 7:1. An hour or a row is spoken as "9 degrees", not as its "9°".
const WAIVED = ["color-contrast-enhanced", "label-content-name-mismatch"];

// Also those that axe leaves off by default.
const RULES = axe
    .getRules()
    .filter(({ tags }) => !tags.includes("deprecated"))
    .map(({ ruleId }) => ruleId)
    .filter((id) => !WAIVED.includes(id));

export const axeFaults = async (page) => {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
        (runOnly) => window.axe.run({ runOnly, resultTypes: ["violations"] }),
        RULES
    );
    return violations.map(
        ({ id, nodes }) => `${id}, ${nodes.length} times, first at ${nodes[0].html}`
    );
};

export const smallTargets = (page) =>
    page.locator(TARGETS).evaluateAll(
        (targets, thumb) =>
            targets.flatMap((target) => {
                const { offsetWidth: width, offsetHeight: height } = target;
                const name = target.ariaLabel ?? target.innerText;
                return Math.min(width, height) < thumb
                    ? [`${name}: ${width} x ${height}`]
                    : [];
            }),
        THUMB
    );

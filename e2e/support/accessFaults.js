import axe from "axe-core";

import { IN_FRONT } from "./inFront.mjs";

const TARGETS = `a, input, button,
    [role=button], [role=tab], [role=radio], [role=switch], [role=slider]`;
const THUMB = 44;

// Also those that axe leaves off by default, but for 7:1 contrast: the bar is 4.5:1.
const RULES = axe
    .getRules()
    .filter(({ tags }) => !tags.includes("deprecated"))
    .map(({ ruleId }) => ruleId)
    .filter((id) => id !== "color-contrast-enhanced");

// react-native-web's Modal has an empty element at each end that hands the focus straight on.
const FOCUS_TRAP_ENDS = "[role=presentation][tabindex='0']:empty";

export const axeFaults = async (page) => {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
        ([exclude, runOnly]) =>
            window.axe.run({ exclude }, { runOnly, resultTypes: ["violations"] }),
        [FOCUS_TRAP_ENDS, RULES]
    );
    return violations.map(
        ({ id, nodes }) => `${id}, ${nodes.length} times, first at ${nodes[0].html}`
    );
};

export const smallTargets = (page) =>
    page.locator(`:is(${TARGETS})${IN_FRONT}`).evaluateAll(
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

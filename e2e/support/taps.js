// Longer than anyone takes between the two halves of a double tap.
const PAUSE = 450;

/** Waits until a tap would be a new one, and what the last one changed is stored. */
export const rest = (page) => page.waitForTimeout(PAUSE);

/** The middle of `control`, once it is in view and stands still. */
export const middleOf = async (control) => {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

/**
 * Scrolls to `control`, and gives the first of `aims`, each `[right, down]` in percent of
 * it, where a finger would meet it. There is none if something covers it.
 */
export const spotOn = (control, aims) =>
    control.evaluate((node, percentages) => {
        node.scrollIntoView({ block: "nearest" });
        const { left, top, width, height } = node.getBoundingClientRect();
        return percentages
            .map(([right, down]) => ({
                x: Math.round(left + (width * right) / 100),
                y: Math.round(top + (height * down) / 100)
            }))
            .find(({ x, y }) => node.contains(document.elementFromPoint(x, y)));
    }, aims);

/** A finger comes down on a spot, and again after each of `gaps`, whatever is there by then. */
export const tapSpot = async (page, { x, y }, gaps = []) => {
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
        session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const tap = () => [touch("touchStart", [{ x, y }]), touch("touchEnd", [])];
    // A finger does not wait for the page to answer.
    const touches = tap();
    for (const gap of gaps) {
        await new Promise((resolve) => setTimeout(resolve, gap));
        touches.push(...tap());
    }
    await Promise.all(touches);
    await rest(page);
};

import { IN_FRONT } from "./inFront.mjs";

// Runs in the page, so it can use nothing from outside itself.
function findLayoutFaults(inFront) {
    const SLACK = 1.5;
    const faults = new Set();
    const scrolls = (overflow) => overflow === "auto" || overflow === "scroll";
    const rectsOf = (node, start = 0, end = node.length) => {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return [...range.getClientRects()].filter((rect) => rect.width > 0);
    };
    const wordsOf = (node, pattern) =>
        [...node.data.matchAll(pattern)].map(({ 0: word, index }) => ({
            word,
            rects: rectsOf(node, index, index + word.length)
        }));

    /** The boxes that text must stay inside, up to the layer that it scrolls with. */
    const boxesAround = (element) => {
        const { display, overflowX, overflowY, position } = getComputedStyle(element);
        const box = {
            element,
            scrollsX: scrolls(overflowX),
            scrollsY: scrolls(overflowY)
        };
        if (box.scrollsX || box.scrollsY || position === "absolute") return [box];
        const outer = element.parentElement ? boxesAround(element.parentElement) : [];
        const isVisibleEdge =
            element.role || overflowX === "hidden" || element === document.body;
        const isOwnBox = display !== "inline" && element.dir === "auto";
        return isVisibleEdge || isOwnBox ? [box, ...outer] : outer;
    };

    const leaves = (rect, { element, scrollsX, scrollsY }) => {
        const box = element.getBoundingClientRect();
        // A line's box is taller than its letters.
        const leading = rect.height / 4;
        const sideways = rect.left < box.left - SLACK || rect.right > box.right + SLACK;
        const upright =
            rect.top < box.top - leading || rect.bottom > box.bottom + leading;
        return (sideways && !scrollsX) || (upright && !scrollsY);
    };

    const overlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >
            Math.min(a.height, b.height) / 3;

    const texts = [];
    const walker = document.createTreeWalker(
        document.querySelector("[role=dialog]") ?? document.getElementById("root"),
        NodeFilter.SHOW_TEXT
    );
    while (walker.nextNode()) {
        const node = walker.currentNode;
        if (!node.parentElement.matches(inFront)) continue;
        const name = JSON.stringify(node.data);
        const boxes = boxesAround(node.parentElement);
        // Spaces are left out: those at the end of a line hang over its edge.
        const rects = wordsOf(node, /\S+/g).flatMap((word) => word.rects);
        if (rects.some((rect) => boxes.some((box) => leaves(rect, box))))
            faults.add(`${name} does not fit its box`);
        for (const { word, rects: pieces } of wordsOf(node, /-?\d+[°%]?|[A-Za-zÀ-ÿ'’]+/g))
            if (new Set(pieces.map(({ top }) => top)).size > 1)
                faults.add(`"${word}" is broken across lines`);

        const layer = boxes.at(-1).element;
        for (const other of texts.filter((text) => text.layer === layer))
            if (rects.some((rect) => other.rects.some((each) => overlap(rect, each))))
                faults.add(`${name} overlaps ${other.name}`);
        texts.push({ name, rects, layer });
    }

    if (texts.length === 0) faults.add("the screen has no text");
    if (document.documentElement.scrollWidth > innerWidth)
        faults.add("the page is wider than the screen");
    return [...faults];
}

/** A sentence for each text that is clipped, broken, overlapping or off the screen. */
export const layoutFaults = (page) => page.evaluate(findLayoutFaults, IN_FRONT);

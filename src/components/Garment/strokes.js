// A drawing is a list of layers in a 64 x 64 box. A layer is the props of one SVG path.

export const WHITE = "#ffffff";
export const FLEECE = "#fff6e6";

const SEAM_WIDTH = 1.4;

/** A flat area. Its stroke, in the same colour, rounds the corners. */
export const shape = (d, colour) => ({ d, fill: colour, stroke: colour, strokeWidth: 2 });

export const line = (d, colour, strokeWidth) => ({
    d,
    fill: "none",
    stroke: colour,
    strokeWidth
});

/** Translucent, so that one ink darkens every cloth. */
export const seam = (d) => line(d, "rgba(20,20,40,0.34)", SEAM_WIDTH);

export const circle = (x, y, radius) =>
    `M${x - radius} ${y} a${radius} ${radius} 0 1 0 ${radius * 2} 0 a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`;

/** Rings so small that a seam fills them, so buttons need no layer of their own. */
export const buttons = (x, heights) =>
    heights.map((y) => circle(x, y, SEAM_WIDTH / 2)).join(" ");

import { sizes } from "@/utils/theme";

export const SKY_HEIGHT = 26;

// Half a cell at the edge shows that the strip scrolls.
const cellWidthIn = (stripWidth, leastWidth) =>
    stripWidth / (Math.floor(stripWidth / leastWidth - 0.5) + 0.5);

/** The strip's measures in points. The curve is drawn across the cells, so both use these. */
export const stripSizes = ({ columnWidth, textScale, uses24Hours }) => {
    // "오전 10시" needs more room than "10:00".
    const leastWidth = (uses24Hours ? 52 : 62) * textScale;
    const labelHeight = 24 * textScale;
    const tempHeight = 21 * textScale;
    const rise = 16;
    return {
        cellWidth: cellWidthIn(columnWidth - 2 * sizes.gutter, leastWidth),
        labelHeight,
        tempHeight,
        rise,
        curveTop: labelHeight + SKY_HEIGHT + tempHeight
    };
};

/** How far below the top of the curve's room each temperature lies. */
export const dropsOf = (temps, rise) => {
    const [low, high] = [Math.min(...temps), Math.max(...temps)];
    // A flat day should look flat, not have a degree fill the whole height.
    const span = Math.max(high - low, 6);
    return temps.map((temp) => (0.5 + ((high + low) / 2 - temp) / span) * rise);
};

/** The strip's measures in points. The curve is drawn across the cells, so both use these. */
export const stripSizes = (textScale) => {
    const labelHeight = 24 * textScale;
    const tempHeight = 22 * textScale;
    const rise = 22;
    return {
        cellWidth: 57 * textScale,
        labelHeight,
        tempHeight,
        rise,
        curveTop: labelHeight + tempHeight
    };
};

/** How far below the curve's highest point each temperature lies. */
export const dropsOf = (temps, rise) => {
    const high = Math.max(...temps);
    // A flat day should look flat, not have a degree fill the whole height.
    const span = Math.max(high - Math.min(...temps), 6);
    return temps.map((temp) => ((high - temp) / span) * rise);
};

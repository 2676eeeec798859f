// Keeps a mean that is exactly a half on paper from falling just below it.
const FLOAT_SLACK = 1e-9;

/** Halves go up, and the result is never -0. */
export const round = (value) => Math.floor(value + 0.5 + FLOAT_SLACK);

const known = (values) => values.filter((value) => value !== null);
const ofKnown = (combine) => (values) => {
    const numbers = known(values);
    return numbers.length ? combine(numbers) : null;
};

// These three pass over unknown values, and give null when none is known.
export const lowest = ofKnown((numbers) => Math.min(...numbers));
export const highest = ofKnown((numbers) => Math.max(...numbers));
export const mean = ofKnown(
    (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length
);

/** The first item with the highest score; undefined for an empty list. */
export const peak = (items, score) =>
    items.reduce((best, item) => (score(item) > score(best) ? item : best), items[0]);

export const commonest = (values) =>
    peak(values, (value) => values.filter((other) => other === value).length);

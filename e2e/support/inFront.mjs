/** A selector for what is not on a covered screen, which keeps its test ids. */
export const IN_FRONT = ':not([data-testid="covered"] *)';

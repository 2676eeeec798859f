/** Marks a change that the user did not make: it must not replace a damaged record. */
export const automatic = (action) => ({ ...action, meta: { isAutomatic: true } });

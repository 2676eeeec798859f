/** Records an error where it is caught. It stays on the device, in the system's log. */
export const logError = (doing, error) => console.warn(`Failed while ${doing}:`, error);

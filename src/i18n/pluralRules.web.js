// Browsers have their own.

import { format } from "node:util";

import isStagedFailure from "./isStagedFailure";

// Thrown from the console itself, an error could be swallowed by the code under test.
const lines = [];
for (const level of ["error", "warn"]) {
    console[level] = (...parts) => lines.push(format(...parts));
}

/** What has been logged so far, which then no longer fails the test. */
export const takeLog = () => lines.splice(0).join("\n\n");

afterEach(() => {
    const faults = lines.splice(0).filter((line) => !isStagedFailure(line));
    if (faults.length) throw new Error(`Logged: ${faults.join("\n\n")}`);
});

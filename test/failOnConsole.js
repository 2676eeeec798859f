import { format } from "node:util";

// Thrown from the console itself, an error could be swallowed by the code under test.
const lines = [];
for (const level of ["error", "warn"]) {
    console[level] = (...parts) => lines.push(`console.${level}: ${format(...parts)}`);
}

afterEach(() => {
    if (lines.length) throw new Error(lines.splice(0).join("\n\n"));
});

import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findOnPath = () =>
    (process.env.PATH ?? "")
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)))
        .find((path) => existsSync(path));

/** Playwright's launch options for the system's Chromium, kept to this machine. */
export function launchOptions() {
    const executablePath = process.env.CHROMIUM || findOnPath();
    if (!executablePath)
        throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM.");
    return {
        executablePath,
        args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"]
    };
}

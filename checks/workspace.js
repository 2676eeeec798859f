import { afterAll, beforeAll } from "@jest/globals";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins", "targets"];

/** Runs a Node script as a build would, free of jest's settings. */
export const runNode = (args, cwd) => {
    const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
    return execFileSync("node", args, { cwd, env, encoding: "utf8", stdio: "pipe" });
};

export const runExpo = (args, cwd) =>
    runNode([resolve("node_modules/expo/bin/cli"), ...args], cwd);

/** A temporary folder for one file of checks. */
export const scratchFolder = () => {
    const root = mkdtempSync(join(tmpdir(), "outfit-check-"));
    afterAll(() => rmSync(root, { recursive: true }));
    const path = (...parts) => join(root, ...parts);
    return { path, read: (...parts) => readFileSync(path(...parts), "utf8") };
};

/** Generates a native project from clean, in a copy, so that the checkout is untouched. */
export const prebuiltFolder = (platform) => {
    const folder = scratchFolder();
    beforeAll(() => {
        for (const input of PREBUILD_INPUTS)
            cpSync(input, folder.path(input), { recursive: true });
        symlinkSync(resolve("node_modules"), folder.path("node_modules"));
        runExpo(["prebuild", "--no-install", "--platform", platform], folder.path());
    });
    return folder;
};

// Checks all of the native apps that can be checked without their SDKs.
// Arguments go to jest: `node checks/native.mjs swift` runs one file.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const run = (command, ...args) => {
    const { status } = spawnSync(command, args, { cwd: root, env, stdio: "inherit" });
    if (status !== 0) process.exit(status ?? 1);
};

run("node", "scripts/install.mjs");
// The parser ships ready-built; an install script would only download its generator.
run("npm", "ci", "--prefix", "checks", "--ignore-scripts", "--no-audit", "--no-fund");
run("npx", "jest", "--config", "checks/jest.config.js", ...process.argv.slice(2));

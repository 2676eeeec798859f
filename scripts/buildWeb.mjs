// Exports the web app, and makes it work offline. Arguments go to `expo export`.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { parseArgs } from "node:util";

import exportSettings from "./exportSettings.mjs";
import writeWorker from "./writeWorker.mjs";

const args = process.argv.slice(2);
const options = { "output-dir": { type: "string", default: "dist" } };
const folder = parseArgs({ args, options, strict: false }).values["output-dir"];

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
execFileSync(process.execPath, [expo, "export", "--platform", "web", ...args], {
    env: { ...process.env, ...exportSettings },
    stdio: "inherit"
});

const page = join(folder, "index.html");
const tag = '<script src="/register-worker.js" defer></script>';
writeFileSync(page, readFileSync(page, "utf8").replace("</body>", `${tag}</body>`));
await writeWorker(folder);

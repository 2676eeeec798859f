import { randomBytes } from "node:crypto";
import { readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import writeWorker from "../../scripts/writeWorker.mjs";

const SCRIPTS = "_expo/static/js/web";

/** Turns the build in `folder` into a later one: `title` is new, as is every script's name. */
export default async function deploy(folder, title) {
    const stamp = randomBytes(4).toString("hex");
    const renamed = (text) =>
        text.replace(/-[0-9a-f]{8}(?=[0-9a-f]{24}\.js)/g, `-${stamp}`);
    const scripts = readdirSync(join(folder, SCRIPTS)).map((name) => join(SCRIPTS, name));

    for (const file of ["index.html", ...scripts]) {
        const text = renamed(readFileSync(join(folder, file), "utf8"));
        rmSync(join(folder, file));
        writeFileSync(
            join(folder, renamed(file)),
            file === "index.html" ? text.replace(/(?<=<title>)[^<]*/, title) : text
        );
    }
    await writeWorker(folder);
}

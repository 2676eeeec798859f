// Installs the dependencies when they are missing or at other versions than listed.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const manifestIn = (folder) => {
    const path = `${folder}/package.json`;
    return existsSync(path) ? JSON.parse(readFileSync(path, "utf8")) : {};
};

const { dependencies, devDependencies } = manifestIn(".");
const isInstalled = Object.entries({ ...dependencies, ...devDependencies }).every(
    ([name, version]) => manifestIn(`node_modules/${name}`).version === version
);

if (!isInstalled) {
    // `npm pack` leaves the lock file out of its tarball.
    const command = existsSync("package-lock.json") ? "ci" : "install";
    execSync(`npm ${command} --include=dev`, { stdio: "inherit" });
}

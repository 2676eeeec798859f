import { beforeAll, expect, test } from "@jest/globals";
import { readFileSync } from "node:fs";

import { runExpo, scratchFolder } from "./workspace";

const HERMES_MAGIC = "c61fbc03c103191f";
const NATIVE_MODULES = { ios: "WatchConnectivity", android: "RNWidgetBackgroundTask" };

const folder = scratchFolder();
beforeAll(() => {
    runExpo(["export", "-p", "ios", "-p", "android", "--output-dir", folder.path()]);
});

test.each(["ios", "android"])(
    "the %s bundle is Hermes bytecode, with only its own surfaces",
    (platform) => {
        const { fileMetadata } = JSON.parse(folder.read("metadata.json"));
        const bundle = readFileSync(folder.path(fileMetadata[platform].bundle));
        expect(bundle.toString("hex", 0, 8)).toBe(HERMES_MAGIC);
        expect(
            Object.values(NATIVE_MODULES).filter((name) => bundle.includes(name))
        ).toEqual([NATIVE_MODULES[platform]]);
    }
);

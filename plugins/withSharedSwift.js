const { withXcodeProjectBeta } = require("@bacons/apple-targets/build/with-bacons-xcode");
const { readdirSync } = require("node:fs");
const { join } = require("node:path");

const shareFile = require("./shareFile");

const FOLDER = "targets/watch-shared";

/**
 * Compiles the shared Swift into both watch targets; a `_shared` folder would also hand
 * it to the phone app. List this plugin before @bacons/apple-targets.
 */
module.exports = (config) =>
    withXcodeProjectBeta(config, (mod) => {
        const files = readdirSync(join(mod.modRequest.projectRoot, FOLDER));
        for (const file of files.filter((name) => name.endsWith(".swift"))) {
            shareFile(mod.modResults, {
                path: `../${FOLDER}/${file}`,
                type: "sourcecode.swift",
                targets: ["OutfitWatch", "OutfitComplications"],
                phaseOf: (target) => target.getSourcesBuildPhase()
            });
        }
        return mod;
    });

const { withXcodeProjectBeta } = require("@bacons/apple-targets/build/with-bacons-xcode");
const { AndroidConfig, withStringsXml } = require("expo/config-plugins");
const { writeFileSync } = require("node:fs");
const { join } = require("node:path");

const shareFile = require("./shareFile");

const CATALOG = "Localizable.xcstrings";

const textsIn = ({ locales, modRequest }, language) => {
    const { ios, ...texts } = require(join(modRequest.projectRoot, locales[language]));
    return texts;
};

/** SwiftUI looks a text up by its English wording. */
const catalogOf = (mod) => {
    const strings = {};
    for (const [name, english] of Object.entries(textsIn(mod, "en"))) {
        const localizations = Object.keys(mod.locales).map((language) => [
            language,
            { stringUnit: { state: "translated", value: textsIn(mod, language)[name] } }
        ]);
        strings[english] = {
            extractionState: "manual",
            localizations: Object.fromEntries(localizations)
        };
    }
    return { sourceLanguage: "en", strings, version: "1.0" };
};

const withAppleCatalog = (config) =>
    withXcodeProjectBeta(config, (mod) => {
        const path = join(mod.modRequest.platformProjectRoot, CATALOG);
        writeFileSync(path, JSON.stringify(catalogOf(mod), null, 2));

        const { props } = mod.modResults.rootObject;
        const regions = [...props.knownRegions, ...Object.keys(mod.locales)];
        props.knownRegions = [...new Set(regions)];
        shareFile(mod.modResults, {
            path: CATALOG,
            type: "text.json.xcstrings",
            targets: ["ExpoWidgetsTarget", "OutfitWatch", "OutfitComplications"],
            phaseOf: (target) => target.getResourcesBuildPhase()
        });
        return mod;
    });

// Expo writes the translations, but a release build fails on any without a default.
const withAndroidDefaults = (config) =>
    withStringsXml(config, (mod) => {
        const items = Object.entries(textsIn(mod, "en")).map(([name, value]) =>
            AndroidConfig.Resources.buildResourceItem({ name, value })
        );
        mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
        return mod;
    });

/**
 * Translates what the system shows without the app's help: the widget galleries, and the
 * watch before its first timeline. List this plugin before those that make the targets.
 */
module.exports = (config) => withAndroidDefaults(withAppleCatalog(config));

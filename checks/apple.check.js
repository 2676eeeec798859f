import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { beforeAll, expect, test } from "@jest/globals";
import { existsSync, readdirSync } from "node:fs";

import { LANGUAGE_CODES } from "@/i18n/languages";

import { expo as app } from "../app.json";
import { prebuiltFolder } from "./workspace";

const APP = "WeatherBasedOutfit";
const [WIDGET, WATCH, COMPLICATIONS] = [
    "ExpoWidgetsTarget",
    "OutfitWatch",
    "OutfitComplications"
];
const ID = app.ios.bundleIdentifier;

const folder = prebuiltFolder("ios");
let targets;
beforeAll(() => {
    const project = XcodeProject.open(
        folder.path(`ios/${APP}.xcodeproj/project.pbxproj`)
    );
    targets = Object.fromEntries(
        project.rootObject.props.targets.map((each) => [each.props.name, each])
    );
});

const settingsOf = (name) => targets[name].getDefaultConfiguration().props.buildSettings;
const plistOf = (name, setting) =>
    plist.parse(folder.read("ios", settingsOf(name)[setting]));
const phasesOf = (name, kind) =>
    targets[name].props.buildPhases.filter(({ isa }) => isa === `PBX${kind}BuildPhase`);
const filesIn = (phase) => phase.props.files.map(({ props }) => props.fileRef.props.path);
/** By Xcode's code for the destination: 13 is PlugIns, 16 the products' folder. */
const embeddedIn = (name) =>
    phasesOf(name, "CopyFiles")
        .flatMap((phase) =>
            filesIn(phase).map((file) => `${phase.props.dstSubfolderSpec} ${file}`)
        )
        .sort();
const builtBefore = (name) =>
    targets[name].props.dependencies.map(({ props }) => props.target.props.name).sort();

test("the app holds the widget and the watch app, which holds the complications", () => {
    expect(Object.keys(targets).sort()).toEqual([WIDGET, COMPLICATIONS, WATCH, APP]);
    expect(embeddedIn(APP)).toEqual([`13 ${WIDGET}.appex`, `16 ${WATCH}.app`]);
    expect(embeddedIn(WATCH)).toEqual([`13 ${COMPLICATIONS}.appex`]);
    expect(builtBefore(APP)).toEqual([WIDGET, WATCH]);
    expect(builtBefore(WATCH)).toEqual([COMPLICATIONS]);
});

test("bundle ids nest, in the way that the watch derives its app group from", () => {
    expect(
        [APP, WIDGET, WATCH, COMPLICATIONS].map(
            (name) => settingsOf(name).PRODUCT_BUNDLE_IDENTIFIER
        )
    ).toEqual([
        ID,
        `${ID}.${WIDGET}`,
        `${ID}.watchkitapp`,
        `${ID}.watchkitapp.complications`
    ]);
    expect(settingsOf(WATCH).INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(ID);
});

test.each([APP, WIDGET, WATCH, COMPLICATIONS])(
    "%s is entitled to the app group, and not to push",
    (name) => {
        expect(plistOf(name, "CODE_SIGN_ENTITLEMENTS")).toEqual({
            "com.apple.security.application-groups": [`group.${ID}`]
        });
    }
);

test("starts React Native from a scene, without which Xcode 27's build stops at launch", () => {
    const manifest = plistOf(APP, "INFOPLIST_FILE").UIApplicationSceneManifest;
    expect(manifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
        expect.objectContaining({ UISceneDelegateClassName: "EXExpoAppSceneDelegate" })
    ]);
    const delegate = folder.read("ios", APP, "AppDelegate.swift");
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("startReactNative");
});

test("asks only for approximate location while in use", () => {
    const info = plistOf(APP, "INFOPLIST_FILE");
    expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual([
        "NSLocationWhenInUseUsageDescription"
    ]);
    expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
});

test("may refresh in the background, and answers the widgets' link", () => {
    const info = plistOf(APP, "INFOPLIST_FILE");
    expect(info.UIBackgroundModes.filter((mode) => mode !== "fetch")).toEqual([
        "processing"
    ]);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("weather-outfit");
});

test("the widget comes in two home-screen and two lock-screen sizes", () => {
    expect(folder.read("ios", WIDGET, "OutfitWidget.swift")).toContain(
        "[.systemSmall, .systemMedium, .accessoryInline, .accessoryCircular]"
    );
});

test.each([
    [WATCH, "watch"],
    [COMPLICATIONS, "watch-widget"]
])("%s is built for watchOS from its folder and the shared Swift", (name, own) => {
    const shared = phasesOf(name, "Sources").flatMap(filesIn);
    expect(settingsOf(name).SDKROOT).toBe("watchos");
    expect(
        targets[name].props.fileSystemSynchronizedGroups.map(({ props }) => props.path)
    ).toEqual([own]);
    expect(shared.filter((path) => existsSync(folder.path("ios", path)))).toEqual([
        "../targets/watch-shared/GlanceEntry.swift",
        "../targets/watch-shared/GlanceStore.swift"
    ]);
});

test.each(LANGUAGE_CODES)(
    "the permission and every text in Swift are worded in %s",
    (language) => {
        expect(plistOf(APP, "INFOPLIST_FILE").CFBundleLocalizations).toContain(language);
        expect(
            folder.read(`ios/${APP}/Supporting/${language}.lproj/InfoPlist.strings`)
        ).toContain("NSLocationWhenInUseUsageDescription");

        const { strings } = JSON.parse(folder.read("ios/Localizable.xcstrings"));
        const texts = [`ios/${WIDGET}`, "targets/watch", "targets/watch-widget"]
            .flatMap((own) =>
                readdirSync(folder.path(own)).map((file) => `${own}/${file}`)
            )
            .filter((path) => path.endsWith(".swift"))
            .flatMap((path) => [
                ...folder
                    .read(path)
                    .matchAll(/(?:Text|DisplayName|description)\("(.+)"\)/g)
            ]);
        expect(texts).not.toHaveLength(0);
        for (const [, english] of texts) {
            const { value } = strings[english].localizations[language].stringUnit;
            expect(value).toEqual(
                language === "en" ? english : expect.not.stringContaining(english)
            );
            expect(value).toBeTruthy();
        }
    }
);

test.each([WIDGET, WATCH, COMPLICATIONS])("%s carries the translations", (name) => {
    expect(phasesOf(name, "Resources").flatMap(filesIn)).toEqual([
        "Localizable.xcstrings"
    ]);
});

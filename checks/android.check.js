import { beforeAll, expect, test } from "@jest/globals";
import { XML } from "expo/config-plugins";

import { LANGUAGE_CODES } from "@/i18n/languages";

import { prebuiltFolder, runNode } from "./workspace";

const folder = prebuiltFolder("android");
const read = (path) => folder.read("android/app/src/main", path);
const nameOf = (element) => element.$["android:name"];
const stringsIn = (values) =>
    Object.fromEntries(
        [
            ...read(`res/${values}/strings.xml`).matchAll(/name="(widget_\w+)">([^<]+)/g)
        ].map((match) => match.slice(1))
    );

let manifest;
let application;
beforeAll(async () => {
    ({ manifest } = await XML.parseXMLAsync(read("AndroidManifest.xml")));
    [application] = manifest.application;
});

test("asks for coarse location and exact alarms, and blocks what it does not need", () => {
    const permissions = (rule) =>
        manifest["uses-permission"]
            .filter(({ $ }) => $["tools:node"] === rule)
            .map((each) => nameOf(each).replace("android.permission.", ""))
            .sort();
    expect(permissions(undefined)).toEqual([
        "ACCESS_COARSE_LOCATION",
        "INTERNET",
        "SCHEDULE_EXACT_ALARM",
        "VIBRATE"
    ]);
    expect(permissions("remove")).toEqual([
        "ACCESS_FINE_LOCATION",
        "READ_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
        "WRITE_EXTERNAL_STORAGE"
    ]);
});

test("keeps records on the phone: no backup, Firebase or updates", () => {
    const settings = application["meta-data"].map((each) => [
        nameOf(each),
        each.$["android:value"]
    ]);
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(Object.fromEntries(settings)).toMatchObject({
        firebase_messaging_auto_init_enabled: "false",
        firebase_analytics_collection_enabled: "false",
        "expo.modules.updates.ENABLED": "false"
    });
});

test("answers the widgets' link, and gives notices their icon", () => {
    expect(read("AndroidManifest.xml")).toContain('android:scheme="weather-outfit"');
    expect(application["meta-data"].map(nameOf)).toContain(
        "expo.modules.notifications.default_notification_icon"
    );
});

test("has two widgets, redrawn every 30 minutes", () => {
    expect(application.receiver.map(nameOf)).toEqual([".widget.Small", ".widget.Medium"]);
    for (const size of ["small", "medium"]) {
        expect(read(`res/xml/widgetprovider_${size}.xml`)).toContain(
            'updatePeriodMillis="1800000"'
        );
    }
});

test.each(["small", "medium"])(
    "the widget picker has a picture of the %s one",
    (size) => {
        expect(read(`res/xml/widgetprovider_${size}.xml`)).toContain(
            `previewImage="@drawable/${size}_preview"`
        );
        expect(read(`res/drawable/${size}_preview.png`).slice(1, 4)).toBe("PNG");
    }
);

test.each(LANGUAGE_CODES)("the widget gallery is worded in %s", (language) => {
    const names = application.receiver.flatMap(({ $ }) => {
        const name = $["android:label"].replace("@string/", "");
        return [name, name.replace("_name", "_description")];
    });
    for (const values of ["values", `values-b+${language.replace("-", "+")}`]) {
        expect(Object.keys(stringsIn(values)).sort()).toEqual(names.sort());
    }
    expect(read("res/xml/locales_config.xml")).toContain(`"${language}"`);
});

test("links its own widget library, and neither of those for Apple's surfaces", () => {
    const linked = (command) =>
        JSON.parse(
            runNode([
                "node_modules/expo/bin/autolinking",
                command,
                "--platform",
                "android",
                "--json"
            ])
        );
    const packages = [
        ...linked("resolve").modules.map(({ packageName }) => packageName),
        ...Object.keys(linked("react-native-config").dependencies)
    ];
    expect(packages).toEqual(
        expect.arrayContaining(["expo-location", "react-native-android-widget"])
    );
    // Both are excluded under `expo.autolinking.android` in package.json.
    expect(packages).not.toContain("expo-widgets");
    expect(packages).not.toContain("react-native-watch-connectivity");
});

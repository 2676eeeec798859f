import { transformFileSync } from "@babel/core";
import { beforeAll, describe, expect, jest, test } from "@jest/globals";
import { createWidget } from "expo-widgets";
import { readFileSync } from "node:fs";
import { createContext, runInContext, runInNewContext } from "node:vm";

import { CASES, nodesOf, textsOf } from "@/glance/surfaces/fixtures";
import updateWidget from "@/glance/surfaces/ios/updateWidget";

import { runNode, scratchFolder } from "./workspace";

jest.mock("expo-widgets", () => {
    const widget = { updateTimeline: jest.fn() };
    return { createWidget: () => widget };
});
jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("@/glance/surfaces/ios/widgetLayout", () => "");

const FAMILIES = {
    small: "systemSmall",
    medium: "systemMedium",
    inline: "accessoryInline",
    circular: "accessoryCircular"
};
const IOS_16 = { widgetRenderingMode: "fullColor" };
const IOS_17 = { ...IOS_16, widgetContentMargins: { top: 16 } };

const folder = scratchFolder();
const runtime = createContext({});
beforeAll(() => {
    const script = "node_modules/expo-widgets/scripts/build-bundle.mjs";
    runNode([script, process.cwd(), "--bundle-output", folder.path("runtime.js")]);
    runInContext(folder.read("runtime.js"), runtime);
});

/** The string that the app stores for the extension, compiled as Metro compiles it. */
const compileLayout = (envName) => {
    const { code } = transformFileSync("src/glance/surfaces/ios/widgetLayout.js", {
        envName,
        caller: {
            name: "metro",
            bundler: "metro",
            platform: "ios",
            engine: "hermes",
            isDev: envName === "development"
        }
    });
    const exports = {};
    runInNewContext(code, { exports, require: () => ({}) });
    return exports.default;
};

const firstPropsOf = (entries) => {
    updateWidget(entries);
    return createWidget().updateTimeline.mock.lastCall[0][0].props;
};
const render = (props, widgetFamily, system = IOS_17) =>
    runtime.__expoWidgetRender(props, { ...system, widgetFamily });
const modifiersOf = (node) =>
    Object.fromEntries((node.props.modifiers ?? []).map((each) => [each.$type, each]));

describe.each(["production", "development"])("compiled for %s", (envName) => {
    beforeAll(() => {
        runtime.__expoWidgetLayout = runInContext(`(${compileLayout(envName)})`, runtime);
    });

    describe.each(Object.entries(FAMILIES))("the %s widget", (size, family) => {
        test.each(CASES)("renders for $name, and opens Today", (each) => {
            const tree = render(firstPropsOf(each.entries), family);
            expect(textsOf(tree)).toEqual(each[size]);
            expect(modifiersOf(tree)).toMatchObject({
                widgetURL: { url: "weather-outfit://today" },
                containerBackground: { container: "widget" }
            });
        });

        test("renders the gallery's placeholder, which has no props", () => {
            expect(modifiersOf(render({}, family))).toHaveProperty("containerBackground");
        });
    });

    test("paints its own ground on iOS 16, where white text would be lost", () => {
        const tree = render(firstPropsOf(CASES[0].entries), FAMILIES.small, IOS_16);
        expect(modifiersOf(tree)).toHaveProperty("background");
    });

    test("uses only views that the extension can draw", () => {
        const drawable = readFileSync(
            "node_modules/expo-widgets/ios/Widgets/DynamicView.swift",
            "utf8"
        );
        const nodes = [{}, ...CASES.map(({ entries }) => firstPropsOf(entries))].flatMap(
            (props) =>
                Object.values(FAMILIES).flatMap((family) =>
                    nodesOf(render(props, family))
                )
        );
        expect(nodes.filter(({ type }) => !drawable.includes(`case "${type}":`))).toEqual(
            []
        );
    });
});

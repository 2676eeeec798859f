const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const PURE = "Advice is a pure function of a snapshot, the wearer and a moment.";

// A folder of src/ may import only those before it, so no two import each other.
const FOLDERS = [
    "utils",
    "advice",
    "i18n",
    "services",
    "state",
    "glance",
    "runtime",
    "hooks",
    "components"
].map((name) => `./src/${name}`);
const zones = FOLDERS.slice(0, -1).map((target, index) => ({
    target,
    from: FOLDERS.slice(index + 1),
    message: "Imports go one way: see docs/architecture.md."
}));

module.exports = defineConfig([
    { ignores: ["dist/", "**/build/", "coverage/", "ios/", "android/", ".expo/"] },
    expo,
    {
        settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
        rules: {
            "import/no-named-as-default-member": "off",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }]
        }
    },
    {
        files: ["**/*.test.js", "test/**"],
        languageOptions: { globals: { ...globals.jest, ...globals.node } }
    },
    {
        files: ["*.config.js", "**/*.mjs", "plugins/**", "e2e/**"],
        languageOptions: { globals: globals.node }
    },
    {
        files: ["src/**"],
        ignores: ["**/*.test.js"],
        rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] }
    },
    {
        files: ["src/advice/**"],
        ignores: ["**/*.test.js"],
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [
                        { regex: "^(?!\\./|@/utils/(time|numbers)$)", message: PURE }
                    ]
                }
            ],
            "no-restricted-properties": [
                "error",
                { object: "Date", property: "now", message: PURE },
                { object: "Math", property: "random", message: PURE }
            ],
            "no-restricted-syntax": [
                "error",
                { selector: "NewExpression[callee.name='Date']", message: PURE }
            ]
        }
    }
]);

const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const PURE = "Advice is a pure function of a snapshot, the settings and a moment.";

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

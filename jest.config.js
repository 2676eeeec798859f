const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULES = "immer|@reduxjs|redux|react-redux|reselect|axios|uuid|";

const common = {
    moduleNameMapper: {
        "^@/env$": "<rootDir>/env.js",
        "^@/(.*)$": "<rootDir>/src/$1",
        "^@test/(.*)$": "<rootDir>/test/$1"
    },
    modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/dist/"],
    setupFilesAfterEnv: ["<rootDir>/test/failOnConsole.js"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ES_MODULES}`)
    )
};

// `*.test.js` is logic and runs on Node. `*.phone.test.js` runs on both phone presets.
const phone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`**/*.phone.test.js`, `**/*.${platform}.test.js`],
    setupFilesAfterEnv: [
        ...common.setupFilesAfterEnv,
        "<rootDir>/test/strictTheme.js",
        "<rootDir>/test/setupPhone.js"
    ]
});

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            ...common,
            displayName: "logic",
            testMatch: ["**/*.test.js", "!**/*.{phone,ios,android}.test.js"],
            setupFiles: ["<rootDir>/test/setupLogic.js"]
        },
        phone("ios"),
        phone("android")
    ]
};

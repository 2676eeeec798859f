const { projects } = require("../jest.config");

const rootDir = require("node:path").dirname(require.resolve("../jest.config"));
const [logic, ...phones] = projects;

module.exports = {
    rootDir,
    testTimeout: 600000,
    projects: [
        { ...logic, rootDir, displayName: "native", testMatch: ["**/checks/*.check.js"] },
        ...phones.map((phone) => ({
            ...phone,
            rootDir,
            roots: ["<rootDir>/src/glance/surfaces"]
        }))
    ]
};

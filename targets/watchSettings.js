/** What the watch app and its complications have in common. */
module.exports = (config) => ({
    displayName: config.name,
    deploymentTarget: "10.0",
    entitlements: {
        "com.apple.security.application-groups": [`group.${config.ios.bundleIdentifier}`]
    }
});

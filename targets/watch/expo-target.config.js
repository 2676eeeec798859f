const watchSettings = require("../watchSettings");

module.exports = (config) => ({
    ...watchSettings(config),
    type: "watch",
    name: "OutfitWatch",
    bundleIdentifier: ".watchkitapp",
    icon: "../../assets/icon.png",
    frameworks: ["WatchConnectivity", "WidgetKit"]
});

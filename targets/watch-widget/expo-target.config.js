const watchSettings = require("../watchSettings");

module.exports = (config) => ({
    ...watchSettings(config),
    type: "watch-widget",
    name: "OutfitComplications",
    // An extension's id must begin with that of the app that holds it.
    bundleIdentifier: ".watchkitapp.complications"
});

const {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;

const FIREBASE_SETTINGS = {
    firebase_messaging_auto_init_enabled: "false",
    firebase_analytics_collection_enabled: "false",
    firebase_analytics_collection_deactivated: "true"
};

const withoutPushEntitlement = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        return mod;
    });

const withFirebaseOff = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = getMainApplicationOrThrow(mod.modResults);
        for (const [name, value] of Object.entries(FIREBASE_SETTINGS)) {
            addMetaDataItemToMainApplication(application, name, value);
        }
        return mod;
    });

/**
 * Every notice is local, but expo-notifications and expo-widgets set the app up for push.
 * List this plugin first: the first listed has the last word.
 */
module.exports = (config) => withFirebaseOff(withoutPushEntitlement(config));

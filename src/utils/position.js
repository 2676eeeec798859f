import * as Location from "expo-location";
import { Platform } from "react-native";

import { logError } from "./log";
import { SECOND } from "./time";

const POSITION_TIMEOUT = 10 * SECOND;

/** `status` is "granted", "denied" or "undetermined". */
const permissionFrom = (reply) =>
    reply.then(
        ({ status, canAskAgain }) => ({
            status,
            // This is how Android reports an "Only this time" that has run out.
            mayHaveExpired:
                Platform.OS === "android" && status === "denied" && canAskAgain
        }),
        (error) => {
            logError("reading the location permission", error);
            return { status: "undetermined" };
        }
    );

export const readLocationPermission = () =>
    permissionFrom(Location.getForegroundPermissionsAsync());

/** Shows the system's dialog, and ends as soon as it is answered. */
export const askLocationPermission = () => {
    let timer;
    return new Promise((resolve) => {
        permissionFrom(Location.requestForegroundPermissionsAsync()).then(resolve);
        // A browser reports a yes only together with a position, which may never come.
        timer = setInterval(async () => {
            const permission = await readLocationPermission();
            if (permission.status === "granted") resolve(permission);
        }, SECOND);
    }).finally(() => clearInterval(timer));
};

/** `{ lat, lon }`, or null when there is none to be had in time. */
export const readPosition = () =>
    new Promise((resolve) => {
        const timer = setTimeout(resolve, POSITION_TIMEOUT, null);
        Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Low,
            // Android would otherwise ask, at every launch, to turn location services on.
            mayShowUserSettingsDialog: false,
            // A browser would otherwise keep its first position for ever.
            maximumAge: 0
        })
            .then(({ coords }) =>
                resolve({ lat: coords.latitude, lon: coords.longitude })
            )
            .catch((error) => {
                logError("reading the position", error);
                resolve(null);
            })
            .finally(() => clearTimeout(timer));
    });

import * as Location from "expo-location";

import { SECOND } from "./time";

export const POSITION_TIMEOUT = 10 * SECOND;

/** "granted", "denied" or "undetermined". On the web only `status` can be trusted. */
export const locationPermission = async ({ ask = false } = {}) => {
    const reply = ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync();
    return reply.then(
        ({ status }) => status,
        () => "undetermined"
    );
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
            .catch(() => resolve(null))
            .finally(() => clearTimeout(timer));
    });

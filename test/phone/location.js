import { askPermission, readPermission } from "./permissions";
import { phone, unlessHeld } from "./phone";

export const expoLocation = {
    Accuracy: { Low: "low" },
    getForegroundPermissionsAsync: () => readPermission("location"),
    requestForegroundPermissionsAsync: () => askPermission("location"),
    async getCurrentPositionAsync(options) {
        phone.positionReads.push(options);
        await unlessHeld("position");
        if (phone.permissions.location !== "granted") throw new Error("Not authorized");
        if (!phone.position) return new Promise(() => {});
        const { lat, lon } = phone.position;
        return { coords: { latitude: lat, longitude: lon } };
    }
};

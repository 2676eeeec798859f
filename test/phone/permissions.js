import { Platform } from "react-native";

import { phone, unlessHeld } from "./phone";

const isAndroid = Platform.OS === "android";

/** Android may let an app ask again after a refusal; iOS never does. */
export const readPermission = async (name) => {
    const status = phone.permissions[name];
    return {
        status,
        canAskAgain: status !== "denied" || (isAndroid && phone.canAskAgain[name])
    };
};

export const askPermission = async (name) => {
    const { status, canAskAgain } = await readPermission(name);
    if (status !== "granted" && canAskAgain) {
        phone.dialogs.push(name);
        await unlessHeld("dialog");
        phone.permissions[name] = phone.dialogAnswer;
    }
    return readPermission(name);
};

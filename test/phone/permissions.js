import { Platform } from "react-native";

import { phone } from "./phone";

const isAndroid = Platform.OS === "android";

/** Android lets an app ask again after one refusal; iOS does not. */
export const readPermission = async (name) => {
    const status = phone.permissions[name];
    return { status, canAskAgain: isAndroid || status !== "denied" };
};

export const askPermission = async (name) => {
    const { status, canAskAgain } = await readPermission(name);
    if (status !== "granted" && canAskAgain) {
        phone.dialogs.push(name);
        phone.permissions[name] = phone.dialogAnswer;
    }
    return readPermission(name);
};

import { Linking } from "react-native";

import Notifier from "@/services/Notifier";
import { deviceChanged } from "@/state/device/slice";
import { selectWording } from "@/state/selectors";
import { toastShown } from "@/state/toast";

import { settingsChanged } from "./slice";
import tryLanguage from "./tryLanguage";

let wantedLanguage;

export const chooseLanguage = (language) => async (dispatch) => {
    wantedLanguage = language;
    if (!(await tryLanguage(language))) dispatch(toastShown({ key: "failure.language" }));
    // A slow load must not undo a later choice.
    else if (wantedLanguage === language) dispatch(settingsChanged({ language }));
};

/** The setting stays on after a refusal, so notices start once the system allows them. */
export const turnNotificationsOn = () => async (dispatch, getState) => {
    dispatch(settingsChanged({ notifyEnabled: true }));
    if (getState().device.notificationPermission === "denied") {
        await Linking.openSettings();
        return;
    }
    const channelName = selectWording(getState()).t("notice.channel");
    const notificationPermission = await Notifier.permission({ ask: true, channelName });
    dispatch(deviceChanged({ notificationPermission }));
};

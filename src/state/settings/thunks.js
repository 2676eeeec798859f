import { Linking } from "react-native";

import { loadLanguage } from "@/i18n/translator";
import Notifier from "@/services/Notifier";
import { deviceChanged } from "@/state/device/slice";
import { selectWording } from "@/state/selectors";
import { toastShown } from "@/state/toast";

import { settingsChanged } from "./slice";

let wantedLanguage;

export const chooseLanguage = (language) => async (dispatch) => {
    wantedLanguage = language;
    try {
        await loadLanguage(language);
        // A slow load must not undo a later choice.
        if (wantedLanguage === language) dispatch(settingsChanged({ language }));
    } catch {
        dispatch(toastShown({ key: "failure.language" }));
    }
};

/** The wish is kept through a refusal, so that allowing it later is all that it takes. */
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

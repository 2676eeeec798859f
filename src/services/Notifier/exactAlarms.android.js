import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

const ANDROID_12 = 31;

const openExactAlarmSetting = () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig.android.package}`
    });

export default Platform.Version >= ANDROID_12 ? openExactAlarmSetting : null;

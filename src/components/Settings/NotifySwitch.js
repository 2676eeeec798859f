import { useDispatch, useSelector } from "react-redux";

import SwitchRow from "@/components/Common/SwitchRow";
import { useT } from "@/hooks/useWording";
import { selectNotificationsOn } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { turnNotificationsOn } from "@/state/settings/thunks";

const NotifySwitch = () => {
    const t = useT();
    const dispatch = useDispatch();
    const isDenied = useSelector(
        (state) => state.device.notificationPermission === "denied"
    );
    return (
        <SwitchRow
            testID="notify"
            title={t("settings.notify")}
            detail={isDenied && t("action.systemSettings")}
            isOn={useSelector(selectNotificationsOn)}
            onChange={(isOn) =>
                dispatch(
                    isOn
                        ? turnNotificationsOn()
                        : settingsChanged({ notifyEnabled: false })
                )
            }
        />
    );
};

export default NotifySwitch;

import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import { useT } from "@/hooks/useWording";
import openExactAlarmSetting from "@/services/Notifier/exactAlarms";
import { selectNotificationsOn } from "@/state/selectors";

import NextNotice from "./NextNotice";
import NoticePlace from "./NoticePlace";
import NotifySwitch from "./NotifySwitch";
import NotifyTime from "./NotifyTime";

const NotificationSettings = () => {
    const t = useT();
    const isOn = useSelector(selectNotificationsOn);
    return (
        <Section title={t("settings.notifications")}>
            <NotifySwitch />
            <NotifyTime />
            <NoticePlace />
            {isOn && <NextNotice />}
            {isOn && openExactAlarmSetting && (
                <LinkRow
                    title={t("settings.exactAlarms")}
                    detail={t("settings.exactAlarmsHelp")}
                    onPress={openExactAlarmSetting}
                />
            )}
        </Section>
    );
};

export default NotificationSettings;

import { router } from "expo-router";
import { useState } from "react";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import useIsCramped from "@/hooks/useIsCramped";
import useIsPremium from "@/hooks/useIsPremium";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";
import { FREE_NOTIFY_TIME } from "@/state/entitlement/premium";

import TimePicker from "./TimePicker";

const NotifyTime = () => {
    const { t, clock } = useWording();
    const isCramped = useIsCramped();
    const isPremium = useIsPremium();
    const [chosen, setChosen] = useSetting("notifyTime");
    const [isOpen, setIsOpen] = useState(false);
    const time = isPremium ? chosen : FREE_NOTIFY_TIME;
    const shown = clock(time);
    const toggleIcon = isOpen ? "chevron-up" : "chevron-down";
    return (
        <>
            <Row
                testID="notify-time"
                title={t("settings.notifyTime")}
                detail={[isCramped && shown, !isPremium && t("settings.notifyTimeLocked")]
                    .filter(Boolean)
                    .join("\n")}
                aria-expanded={isPremium ? isOpen : undefined}
                onPress={() => (isPremium ? setIsOpen(!isOpen) : router.push("/premium"))}
            >
                {!isCramped && <Label kind="strong">{shown}</Label>}
                <Icon name={isPremium ? toggleIcon : "lock"} size={18} />
            </Row>
            {isPremium && isOpen && <TimePicker time={time} onChange={setChosen} />}
        </>
    );
};

export default NotifyTime;

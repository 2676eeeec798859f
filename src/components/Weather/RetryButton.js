import { useDispatch, useStore } from "react-redux";

import Button from "@/components/Common/Button";
import useClock from "@/hooks/useClock";
import { useT } from "@/hooks/useWording";
import { refreshNow, secondsUntilAllowed } from "@/state/weather/thunks";
import { SECOND } from "@/utils/time";

const RetryButton = () => {
    const t = useT();
    const dispatch = useDispatch();
    const store = useStore();
    const seconds = useClock((now) => secondsUntilAllowed(store.getState(), now), SECOND);
    return (
        <Button
            testID="retry"
            title={seconds ? t("action.retryIn", { seconds }) : t("action.retry")}
            disabled={seconds > 0}
            onPress={() => dispatch(refreshNow())}
        />
    );
};

export default RetryButton;

import { router } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import useAnnouncement from "@/hooks/useAnnouncement";
import useClock from "@/hooks/useClock";
import { useT } from "@/hooks/useWording";
import {
    selectActiveKey,
    selectIsCacheRead,
    selectRequest,
    selectSnapshot
} from "@/state/selectors";
import { selectTarget } from "@/state/weather/refreshTimes";

import RetryButton from "./RetryButton";

const selectHasNoPosition = (state) =>
    state.device.positionStatus === "failed" &&
    selectTarget(state, selectActiveKey(state)) === null;

/** Why there is no outfit yet, and what to do about it. */
const NoWeather = () => {
    const t = useT();
    const hasPlace = useSelector(selectActiveKey) !== null;
    const isCacheRead = useSelector(selectIsCacheRead);
    const hasNoPosition = useSelector(selectHasNoPosition);
    const { failure } = useSelector(selectRequest);
    const snapshot = useSelector(selectSnapshot);
    const hasRunOut = useClock((now) => Date.parse(snapshot?.hourly.at(-1)?.time) < now);
    const cause = hasNoPosition
        ? t("failure.noPosition")
        : failure && t(`failure.${failure.kind}`, failure);
    useAnnouncement(cause);
    const addCity = {
        title: t("weather.addCity"),
        onPress: () => router.push("/locations")
    };

    if (!isCacheRead) return null;
    if (!hasPlace) {
        return (
            <Message
                icon="map-pin"
                title={t("weather.noPlace")}
                detail={t("weather.noPlaceHelp")}
            >
                <Button {...addCity} />
            </Message>
        );
    }
    if (!cause) return <Message icon="loader" title={t("weather.loading")} />;
    return (
        <Message
            icon="cloud-off"
            title={t(hasRunOut ? "weather.runOut" : "weather.noWeather")}
            detail={cause}
        >
            <RetryButton />
            {hasNoPosition && <Button isQuiet {...addCity} />}
        </Message>
    );
};

export default NoWeather;

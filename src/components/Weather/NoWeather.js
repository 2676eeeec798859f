import { router } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import { useT } from "@/hooks/useWording";
import { selectActiveKey, selectIsCacheRead, selectRequest } from "@/state/selectors";
import { selectTarget } from "@/state/weather/refreshTimes";

import RetryButton from "./RetryButton";

const selectHasNoPosition = (state) =>
    state.device.positionStatus === "failed" && selectTarget(state) === null;

/** Why there is no outfit yet, and what to do about it. */
const NoWeather = () => {
    const t = useT();
    const hasPlace = useSelector(selectActiveKey) !== null;
    const isCacheRead = useSelector(selectIsCacheRead);
    const hasNoPosition = useSelector(selectHasNoPosition);
    const { failure } = useSelector(selectRequest);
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
    if (!failure && !hasNoPosition)
        return <Message icon="loader" title={t("weather.loading")} />;
    return (
        <Message
            icon="cloud-off"
            title={t("weather.noWeather")}
            detail={
                hasNoPosition
                    ? t("failure.noPosition")
                    : t(`failure.${failure.kind}`, failure)
            }
        >
            <RetryButton />
            {hasNoPosition && <Button isQuiet {...addCity} />}
        </Message>
    );
};

export default NoWeather;

import { useState } from "react";
import { useDispatch } from "react-redux";

import layout from "@/components/Common/layout";
import { refreshNow } from "@/state/weather/thunks";

import Ad from "./Ad";
import NoWeather from "./NoWeather";
import PlaceBar from "./PlaceBar";
import PlaceNote from "./PlaceNote";
import PullToRefresh from "./PullToRefresh";

/**
 * The place and `aside`, then `children`, then the ad. With no children, it says why there
 * is no weather. Other props go to the ScrollView.
 */
const WeatherPage = ({ aside, onBack, children, ...scrolling }) => {
    const dispatch = useDispatch();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const refresh = () => {
        setIsRefreshing(true);
        dispatch(refreshNow()).finally(() => setIsRefreshing(false));
    };
    return (
        <PullToRefresh
            isRefreshing={isRefreshing}
            onRefresh={refresh}
            contentContainerStyle={layout.page}
            {...scrolling}
        >
            <PlaceBar aside={aside} onBack={onBack} />
            <PlaceNote />
            {children ?? <NoWeather />}
            <Ad />
        </PullToRefresh>
    );
};

export default WeatherPage;

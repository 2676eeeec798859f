import { useState } from "react";
import { useDispatch } from "react-redux";

import layout from "@/components/Common/layout";
import { refreshNow } from "@/state/weather/thunks";

import NoWeather from "./NoWeather";
import PlaceBar from "./PlaceBar";
import PullToRefresh from "./PullToRefresh";

/** The place above `children`; with no children, the reason that there is no weather. */
const WeatherPage = ({ dates, onBack, children, ...scrolling }) => {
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
            <PlaceBar dates={dates} onBack={onBack} />
            {children ?? <NoWeather />}
        </PullToRefresh>
    );
};

export default WeatherPage;

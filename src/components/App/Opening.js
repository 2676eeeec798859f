import { Redirect } from "expo-router";
import { useSelector } from "react-redux";

import useClock from "@/hooks/useClock";
import { openingRoute } from "@/hooks/useOpeningDay";
import { selectPlaceZone } from "@/state/selectors";

const Opening = () => {
    const zone = useSelector(selectPlaceZone);
    return <Redirect href={useClock((now) => openingRoute(now, zone))} />;
};

export default Opening;

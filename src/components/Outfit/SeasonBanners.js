import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { SEASONS, switchSeason } from "@/advice/seasons";
import useScreenLeft from "@/hooks/useScreenLeft";
import { settingsChanged } from "@/state/settings/slice";

import SeasonBanner from "./SeasonBanner";
import SeasonUndo from "./SeasonUndo";

const NONE = {};

/**
 * An outfit's banners, or `children` when there is none. One that is turned off leaves a
 * way back in its place, until the screen is left.
 */
const SeasonBanners = ({ day, outfit, onOpen, children }) => {
    const dispatch = useDispatch();
    const [turnedOff, setTurnedOff] = useState(NONE);
    useScreenLeft(useCallback(() => setTurnedOff(NONE), []));
    const { wearer, outlook } = day;

    const turnOff = (season, height) => {
        const wasEverywhere = wearer.seasonsEverywhere.includes(season.id);
        setTurnedOff({ ...turnedOff, [season.id]: { height, wasEverywhere } });
        dispatch(settingsChanged(switchSeason(season, false, wearer, outlook.spot)));
    };
    const undo = ({ id, toggle }) => {
        const seasonsEverywhere = [
            ...wearer.seasonsEverywhere,
            ...(turnedOff[id].wasEverywhere ? [id] : [])
        ];
        setTurnedOff({ ...turnedOff, [id]: null });
        dispatch(settingsChanged({ [toggle]: true, seasonsEverywhere }));
    };

    const rows = SEASONS.flatMap((season) => {
        const { id } = season;
        const banner = outfit.banners.find((each) => each.season === season);
        if (banner)
            return (
                <SeasonBanner
                    key={id}
                    {...{ day, outfit, banner, onOpen }}
                    onTurnOff={turnOff}
                />
            );
        if (!turnedOff[id]) return [];
        return (
            <SeasonUndo
                key={id}
                season={season}
                height={turnedOff[id].height}
                onUndo={undo}
            />
        );
    });
    return rows.length ? rows : children;
};

export default SeasonBanners;

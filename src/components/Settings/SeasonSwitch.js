import { useDispatch, useSelector } from "react-redux";

import { isSwitchedOn, switchSeason } from "@/advice/seasons";
import SwitchRow from "@/components/Common/SwitchRow";
import env from "@/env";
import { useT } from "@/hooks/useWording";
import { selectActivePlace, selectSnapshot, selectWearer } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";

// The current location is where its weather was fetched. Sample weather is nowhere.
const selectSpot = (state) =>
    env.forecastUrl ? (selectActivePlace(state) ?? selectSnapshot(state)) : null;

const SeasonSwitch = ({ season }) => {
    const t = useT();
    const dispatch = useDispatch();
    const wearer = useSelector(selectWearer);
    const spot = useSelector(selectSpot);
    return (
        <SwitchRow
            testID={`alerts-${season.id}`}
            title={t(`season.banner.${season.id}`)}
            detail={t(`settings.seasonMonths.${season.id}`)}
            isOn={isSwitchedOn(season, wearer, spot)}
            onChange={(isOn) =>
                dispatch(settingsChanged(switchSeason(season, isOn, wearer, spot)))
            }
        />
    );
};

export default SeasonSwitch;

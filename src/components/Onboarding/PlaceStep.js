import { useDispatch } from "react-redux";

import Label from "@/components/Common/Label";
import CurrentLocationRow from "@/components/Locations/CurrentLocationRow";
import PlaceSearchBox from "@/components/Locations/PlaceSearchBox";
import { useT } from "@/hooks/useWording";
import { addPlace } from "@/state/places/thunks";

const PlaceStep = ({ onDone }) => {
    const t = useT();
    const dispatch = useDispatch();
    const pick = (result) => dispatch(addPlace(result)) && onDone();
    return (
        <>
            <Label>{t("onboarding.placeHelp")}</Label>
            <CurrentLocationRow
                testID="use-location"
                title={t("places.useCurrent")}
                onChosen={onDone}
            />
            <PlaceSearchBox onPick={pick} />
        </>
    );
};

export default PlaceStep;

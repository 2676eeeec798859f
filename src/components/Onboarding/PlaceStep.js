import { useDispatch, useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import CurrentLocationRow from "@/components/Locations/CurrentLocationRow";
import PlaceSearchBox from "@/components/Locations/PlaceSearchBox";
import { useT } from "@/hooks/useWording";
import { addPlace } from "@/state/places/thunks";
import { selectActivePlace } from "@/state/selectors";
import { colors } from "@/utils/theme";

const PlaceStep = ({ onDone }) => {
    const t = useT();
    const dispatch = useDispatch();
    const chosen = useSelector(selectActivePlace);
    const pick = (result) => dispatch(addPlace(result)) && onDone();
    return (
        <>
            <Label>{t("onboarding.placeHelp")}</Label>
            {chosen && (
                <Row
                    aria-current
                    testID="chosen-place"
                    title={chosen.name}
                    detail={chosen.area}
                    onPress={onDone}
                >
                    <Icon name="check" color={colors.sun} />
                </Row>
            )}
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

import { useEffect } from "react";
import { Linking, Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import LinkRow from "@/components/Common/LinkRow";
import Page from "@/components/Common/Page";
import Section from "@/components/Common/Section";
import useAfterPaint from "@/hooks/useAfterPaint";
import { useT } from "@/hooks/useWording";
import { checkLocationPermission } from "@/state/device/thunks";
import { addPlace, choosePlace } from "@/state/places/thunks";
import { selectActiveKey } from "@/state/selectors";
import { goBack } from "@/utils/links";

import CurrentLocationRow from "./CurrentLocationRow";
import PlaceRow from "./PlaceRow";
import PlaceSearchBox from "./PlaceSearchBox";

const SCREENFUL = 10;

const leave = () => goBack("/today");

const Locations = () => {
    const t = useT();
    const dispatch = useDispatch();
    const places = useSelector((state) => state.places);
    const activeKey = useSelector(selectActiveKey);
    const isDenied = useSelector((state) => state.device.locationPermission === "denied");
    // Places below the screen's edge follow a frame later.
    const drawn = useAfterPaint() ? places : places.slice(0, SCREENFUL);

    useEffect(() => {
        dispatch(checkLocationPermission());
    }, [dispatch]);

    const add = (result) => {
        const isAdded = dispatch(addPlace(result));
        // Whoever had no place came here only to get one.
        if (isAdded && activeKey === null) leave();
        return isAdded;
    };
    const choose = (id) => {
        dispatch(choosePlace(id));
        leave();
    };

    return (
        <Page title={t("places.title")} onBack={leave}>
            <PlaceSearchBox onPick={add} />
            <Section title={t("places.saved")}>
                <CurrentLocationRow
                    testID="current-location"
                    title={t("places.current")}
                    isHidden={isDenied}
                    onChosen={leave}
                />
                {drawn.map((place) => (
                    <PlaceRow
                        key={place.id}
                        place={place}
                        isActive={place.id === activeKey}
                        hasNamesake={places.some(
                            (other) => other !== place && other.name === place.name
                        )}
                        onChoose={() => choose(place.id)}
                    />
                ))}
                {places.length === 0 && <Label kind="note">{t("places.none")}</Label>}
            </Section>
            {/* Android reports an expired "Only this time" as a refusal, so leave a way back. */}
            {isDenied && Platform.OS !== "web" && (
                <LinkRow
                    testID="allow-location"
                    title={t("places.useCurrent")}
                    detail={t("action.systemSettings")}
                    onPress={() => Linking.openSettings()}
                />
            )}
        </Page>
    );
};

export default Locations;

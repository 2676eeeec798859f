import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import { useT } from "@/hooks/useWording";
import { chooseCurrentLocation } from "@/state/places/currentLocation";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey } from "@/state/selectors";

/** Shows while the current location is the user's choice, but lacks permission. */
const PlaceNote = () => {
    const t = useT();
    const dispatch = useDispatch();
    const key = useSelector(selectActiveKey);
    const isChosen = useSelector((state) => state.settings.activeLocationId === CURRENT);
    const canAsk = useSelector(
        (state) => state.device.locationPermission === "undetermined"
    );

    if (key === CURRENT && canAsk) {
        return (
            <Touchable
                onPress={() => dispatch(chooseCurrentLocation())}
                style={[layout.row, layout.glass, layout.padded, styles.note]}
            >
                <Icon name="navigation" size={16} />
                <Label kind="control">{t("places.useCurrent")}</Label>
            </Touchable>
        );
    }
    if (!isChosen || key === CURRENT || key === null) return null;
    return (
        <Label
            kind="note"
            testID="place-note"
            style={[layout.glass, layout.padded, styles.note]}
        >
            {t("weather.locationOff")}
        </Label>
    );
};

const styles = StyleSheet.create({
    note: { marginTop: 6 }
});

export default PlaceNote;

import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, FlatList, Platform, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import Page from "@/components/Common/Page";
import Section from "@/components/Common/Section";
import layout from "@/components/Common/layout";
import useAfterPaint from "@/hooks/useAfterPaint";
import { useWording } from "@/hooks/useWording";
import { checkLocationPermission } from "@/state/device/thunks";
import { addPlace, choosePlace } from "@/state/places/thunks";
import { selectActiveKey } from "@/state/selectors";
import { toastShown } from "@/state/toast";
import isolated from "@/utils/isolated";

import AllowLocationRow from "./AllowLocationRow";
import CurrentLocationRow from "./CurrentLocationRow";
import PlaceRow from "./PlaceRow";
import PlaceSearchBox from "./PlaceSearchBox";
import { areaOfSaved } from "./tellApart";

const ROWS_ON_A_SMALL_PHONE = 5;

const leave = () => router.back();

const Locations = () => {
    const { t, series } = useWording();
    const dispatch = useDispatch();
    const places = useSelector((state) => state.places);
    const activeKey = useSelector(selectActiveKey);
    const isDenied = useSelector((state) => state.device.locationPermission === "denied");
    const [lastPick, setLastPick] = useState(null);

    const hasPainted = useAfterPaint();
    useEffect(() => {
        if (hasPainted) dispatch(checkLocationPermission());
    }, [hasPainted, dispatch]);

    const add = (result) => {
        const pick = dispatch(addPlace(result));
        if (!pick) return false;
        const values = { name: isolated(pick.place.name) };
        if (pick.isNew)
            AccessibilityInfo.announceForAccessibility(t("places.added", values));
        else dispatch(toastShown({ key: "places.alreadySaved", values }));
        // Whoever had no place came here only to get one.
        if (activeKey === null) leave();
        else setLastPick(pick);
        return true;
    };
    const choose = useCallback(
        (id) => {
            dispatch(choosePlace(id));
            leave();
        },
        [dispatch]
    );

    return (
        <Page
            title={t("places.title")}
            onBack={leave}
            Scroller={FlatList}
            contentContainerStyle={layout.page}
            // Android would take a field that scrolls out of sight away from the keyboard.
            removeClippedSubviews={false}
            ListHeaderComponentStyle={styles.header}
            ListHeaderComponent={
                <>
                    <PlaceSearchBox takesScreen onPick={add} />
                    <Section title={t("places.saved")}>
                        <CurrentLocationRow
                            testID="current-location"
                            title={t("places.current")}
                            isHidden={isDenied}
                            onChosen={leave}
                        />
                    </Section>
                </>
            }
            data={places}
            initialNumToRender={ROWS_ON_A_SMALL_PHONE}
            renderItem={({ item: place }) => (
                <PlaceRow
                    place={place}
                    area={series(areaOfSaved(place, places))}
                    isActive={place.id === activeKey}
                    pick={lastPick?.place.id === place.id ? lastPick : null}
                    onChoose={choose}
                />
            )}
            ListEmptyComponent={<Label kind="note">{t("places.none")}</Label>}
            ListFooterComponent={
                isDenied && Platform.OS !== "web" ? <AllowLocationRow /> : null
            }
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: 18 }
});

export default Locations;

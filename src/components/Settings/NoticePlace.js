import { useSelector } from "react-redux";

import Choice from "@/components/Common/Choice";
import Label from "@/components/Common/Label";
import { areaOfSaved } from "@/components/Locations/tellApart";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";
import { CURRENT } from "@/state/places/slice";
import { selectFixedKey } from "@/state/selectors";

const selectHasCurrent = ({ device, weather }) =>
    device.locationPermission === "granted" || Boolean(weather.snapshots[CURRENT]);

/** The place that notices, widgets and the watch are for. */
const NoticePlace = () => {
    const { t, series } = useWording();
    const places = useSelector((state) => state.places);
    const hasCurrent = useSelector(selectHasCurrent);
    const fixedKey = useSelector(selectFixedKey);
    const [, setFixedKey] = useSetting("noticePlaceId");

    const choices = [
        { value: null, title: t("noticePlace.active") },
        ...(hasCurrent ? [{ value: CURRENT, title: t("places.current") }] : []),
        ...places.map((place) => ({
            value: place.id,
            title: series([place.name, ...areaOfSaved(place, places)])
        }))
    ];
    if (choices.length === 1) return null;
    return (
        <>
            <Label kind="note">{t("noticePlace.title")}</Label>
            <Choice
                label={t("noticePlace.title")}
                options={choices.map((choice) => ({ ...choice, testID: "notice-place" }))}
                chosen={fixedKey}
                onChoose={setFixedKey}
            />
        </>
    );
};

export default NoticePlace;

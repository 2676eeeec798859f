import { useState } from "react";
import { useSelector } from "react-redux";

import Choice from "@/components/Common/Choice";
import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import { areaOfSaved } from "@/components/Locations/tellApart";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";
import { CURRENT } from "@/state/places/slice";
import { selectFixedKey } from "@/state/selectors";

// More choices than this wait behind a row, so as not to bury the settings below.
const MAX_SHOWN = 7;

const selectHasCurrent = ({ device, weather }) =>
    device.locationPermission === "granted" || Boolean(weather.snapshots[CURRENT]);

/** The place that notices, widgets and the watch are for. */
const NoticePlace = () => {
    const { t, series } = useWording();
    const places = useSelector((state) => state.places);
    const hasCurrent = useSelector(selectHasCurrent);
    const fixedKey = useSelector(selectFixedKey);
    const [, setFixedKey] = useSetting("noticePlaceId");
    const [isOpen, setIsOpen] = useState(false);

    const choices = [
        { value: null, title: t("noticePlace.active") },
        ...(hasCurrent ? [{ value: CURRENT, title: t("places.current") }] : []),
        ...places.map((place) => ({
            value: place.id,
            title: series([place.name, ...areaOfSaved(place, places)])
        }))
    ];
    if (choices.length === 1) return null;
    const isLong = choices.length > MAX_SHOWN;
    return (
        <>
            {isLong ? (
                <Row
                    title={t("noticePlace.title")}
                    detail={choices.find(({ value }) => value === fixedKey)?.title}
                    aria-expanded={isOpen}
                    onPress={() => setIsOpen(!isOpen)}
                >
                    <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />
                </Row>
            ) : (
                <Label kind="note">{t("noticePlace.title")}</Label>
            )}
            {(isOpen || !isLong) && (
                <Choice
                    label={t("noticePlace.title")}
                    options={choices.map((choice) => ({
                        ...choice,
                        testID: "notice-place"
                    }))}
                    chosen={fixedKey}
                    onChoose={setFixedKey}
                />
            )}
        </>
    );
};

export default NoticePlace;

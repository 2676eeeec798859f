import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import { useT } from "@/hooks/useWording";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey, selectActivePlace } from "@/state/selectors";

import CurrentTitle from "./CurrentTitle";

const PlaceBar = ({ aside, onBack }) => {
    const t = useT();
    const place = useSelector(selectActivePlace);
    const isCurrent = useSelector(selectActiveKey) === CURRENT;
    return (
        <View style={[layout.spread, styles.bar]}>
            <View style={styles.place}>
                {onBack && (
                    <View style={styles.back}>
                        <IconButton
                            icon="chevron-left"
                            size={26}
                            label={t("action.back")}
                            onPress={onBack}
                        />
                    </View>
                )}
                <View role="heading" aria-level={1} style={styles.place}>
                    <Touchable
                        accessibilityHint={t("weather.changePlace")}
                        onPress={() => router.push("/locations")}
                        style={[styles.place, styles.target]}
                    >
                        {isCurrent ? (
                            <CurrentTitle />
                        ) : (
                            <Label kind="title" testID="place-name" style={styles.name}>
                                {place?.name ?? t("places.title")}
                            </Label>
                        )}
                        <Icon name="chevron-down" />
                    </Touchable>
                </View>
            </View>
            {aside && <View style={styles.aside}>{aside}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    // The foot of the thumb-sized targets lies over what follows.
    bar: { flexWrap: "wrap", rowGap: 0, marginBottom: -14, zIndex: 1 },
    target: { paddingVertical: 4 },
    aside: { flexShrink: 1, paddingVertical: 8 },
    // A browser would keep a name with no spaces on one line.
    name: { minWidth: 0 },
    place: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 2 },
    back: { marginLeft: -14, marginRight: -6 }
});

export default memo(PlaceBar);

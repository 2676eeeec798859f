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
import { selectActiveKey, selectActivePlace } from "@/state/selectors";

const PlaceBar = ({ dates, onBack }) => {
    const t = useT();
    const place = useSelector(selectActivePlace);
    const hasPlace = useSelector(selectActiveKey) !== null;
    const name = place?.name ?? t(hasPlace ? "places.current" : "places.title");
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
                        style={styles.place}
                    >
                        <Label kind="title" testID="place-name">
                            {name}
                        </Label>
                        <Icon name="chevron-down" />
                    </Touchable>
                </View>
            </View>
            <Label kind="note">{dates}</Label>
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexWrap: "wrap", rowGap: 0, marginTop: 4, marginBottom: -12 },
    place: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 2 },
    back: { marginLeft: -14, marginRight: -6 }
});

export default memo(PlaceBar);

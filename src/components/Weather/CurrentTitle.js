import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import useTextScale from "@/hooks/useTextScale";
import {
    selectCurrentTitle,
    selectIsLastKnown,
    selectNearTitle
} from "@/state/places/titles";
import { colors } from "@/utils/theme";

// The longer title wraps within this, so that finding a position moves nothing else.
const TITLE_WIDTH = 140;

/** "Near Seoul" above "Current location", or above "Last known location". */
const CurrentTitle = () => {
    const near = useSelector(selectNearTitle);
    const title = useSelector(selectCurrentTitle);
    const isLastKnown = useSelector(selectIsLastKnown);
    const maxWidth = TITLE_WIDTH * useTextScale();
    return (
        <View testID="place-name" style={styles.titles}>
            {near && <Label kind="lead">{near}</Label>}
            <Label
                kind={near ? "fine" : "strong"}
                testID={isLastKnown ? "place-note" : undefined}
                style={[{ maxWidth }, isLastKnown && styles.lastKnown]}
            >
                {title}
            </Label>
        </View>
    );
};

const styles = StyleSheet.create({
    titles: { flexShrink: 1 },
    lastKnown: { color: colors.sun }
});

export default CurrentTitle;

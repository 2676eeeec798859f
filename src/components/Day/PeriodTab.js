import { memo } from "react";
import { StyleSheet } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import { useT } from "@/hooks/useWording";
import { colors, fonts } from "@/utils/theme";

const PeriodTab = ({ name, isFirst, isChosen, isOver, onChoose }) => (
    <Touchable
        role="tab"
        aria-selected={isChosen}
        testID={`period-${name}`}
        onPress={() => onChoose(isFirst ? {} : { period: name })}
        style={[styles.tab, isChosen && styles.chosen]}
    >
        <Label
            kind="control"
            style={[layout.centred, isOver && styles.over, isChosen && styles.ink]}
        >
            {useT()(`period.${name}`)}
        </Label>
    </Touchable>
);

const styles = StyleSheet.create({
    tab: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 6, borderRadius: 22 },
    chosen: { backgroundColor: colors.text },
    over: { color: colors.dimmed, fontFamily: fonts.regular },
    ink: { color: colors.ink, fontFamily: fonts.medium }
});

export default memo(PeriodTab);

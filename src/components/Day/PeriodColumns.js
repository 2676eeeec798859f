import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PERIODS } from "@/advice/days";
import { periodOutfit } from "@/advice/outfits";
import layout from "@/components/Common/layout";
import useIsCramped from "@/hooks/useIsCramped";

import PeriodColumn from "./PeriodColumn";

const PeriodColumns = ({ day }) => {
    // Any narrower, and a column holds one word a line.
    const isAbreast = !useIsCramped(360);
    return (
        <View style={[layout.stack, isAbreast && styles.abreast]}>
            {PERIODS.map(({ name }) => (
                <PeriodColumn
                    key={name}
                    name={name}
                    outfit={periodOutfit(day, name)}
                    isAbreast={isAbreast}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    abreast: { flexDirection: "row" }
});

export default memo(PeriodColumns);

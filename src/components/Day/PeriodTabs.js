import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PERIODS } from "@/advice/calendar";
import { isOver } from "@/advice/dayOverview";
import { colors } from "@/utils/theme";

import PeriodTab from "./PeriodTab";

/** No tab is `chosen` while an hour is. */
const PeriodTabs = ({ day, chosen, onChoose }) => {
    const first = day.showsNow ? "now" : "day";
    return (
        <View role="tablist" style={styles.tabs}>
            <PeriodTab
                isFirst
                name={first}
                isChosen={chosen === first}
                onChoose={onChoose}
            />
            {PERIODS.map((period) => (
                <PeriodTab
                    key={period.name}
                    name={period.name}
                    isChosen={chosen === period.name}
                    isOver={isOver(period, day)}
                    onChoose={onChoose}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    tabs: {
        flexDirection: "row",
        flexWrap: "wrap",
        borderRadius: 22,
        backgroundColor: colors.glass
    }
});

export default memo(PeriodTabs);

import { StyleSheet, View } from "react-native";

import { isOver } from "@/advice/dayOverview";
import { PERIODS } from "@/advice/days";
import { colors } from "@/utils/theme";

import PeriodTab from "./PeriodTab";

/** `first` is "now" or "day". No tab is chosen while an hour is. */
const PeriodTabs = ({ day, first, chosen, onChoose }) => (
    <View role="tablist" style={styles.tabs}>
        <PeriodTab name={first} isChosen={chosen === first} onChoose={onChoose} />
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

const styles = StyleSheet.create({
    tabs: {
        flexDirection: "row",
        flexWrap: "wrap",
        borderRadius: 22,
        backgroundColor: colors.glass
    }
});

export default PeriodTabs;

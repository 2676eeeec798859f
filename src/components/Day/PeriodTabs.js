import { StyleSheet, View } from "react-native";

import { PERIODS } from "@/advice/calendar";
import { isOver } from "@/advice/dayOverview";
import { colors } from "@/utils/theme";

import PeriodTab from "./PeriodTab";

/** With no `period`, the first tab is chosen, unless an hour is. */
const PeriodTabs = ({ day, period, hasHour, onChoose }) => (
    <View role="tablist" style={styles.tabs}>
        <PeriodTab
            isFirst
            name={day.showsNow ? "now" : "day"}
            isChosen={!period && !hasHour}
            onChoose={onChoose}
        />
        {PERIODS.map((each) => (
            <PeriodTab
                key={each.name}
                name={each.name}
                isChosen={each.name === period}
                isOver={isOver(each, day)}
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

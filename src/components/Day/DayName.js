import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { useWording } from "@/hooks/useWording";
import { capitalize } from "@/i18n/wording";
import { colors } from "@/utils/theme";

/** Any day but today stands out, so that nobody takes its weather for today's. */
const DayName = ({ date, today }) => {
    const words = useWording();
    const name = words.dayName(date, today);
    const isWeekday = name === words.date(date, "weekday");
    return (
        <View accessible testID="day-name" style={styles.line}>
            <Label kind="control" style={date !== today && styles.marked}>
                {capitalize(name)}
            </Label>
            <Label kind="note">{words.date(date, isWeekday ? "dayMonth" : "date")}</Label>
        </View>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 5 },
    marked: {
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: 13,
        overflow: "hidden",
        backgroundColor: colors.sun,
        color: colors.ink
    }
});

export default DayName;

import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { column } from "@/advice/days";
import { weekRows, weekSummary } from "@/advice/week";
import Label from "@/components/Common/Label";
import { useWording } from "@/hooks/useWording";
import { weekText } from "@/i18n/weekWords";
import { selectSettings } from "@/state/selectors";
import { highest, lowest } from "@/utils/numbers";

import DayRow from "./DayRow";

const Week = ({ outlook }) => {
    const words = useWording();
    const rows = weekRows(outlook, useSelector(selectSettings));
    const summary = weekSummary(rows);
    const scale = {
        minC: lowest(column(rows, "minC")),
        maxC: highest(column(rows, "maxC"))
    };
    return (
        <>
            <Label kind="headline" testID="week-summary" style={styles.summary}>
                {summary
                    ? weekText(words, summary, outlook.today)
                    : words.t("forecast.noForecast")}
            </Label>
            {rows.map((row) => (
                <DayRow key={row.date} row={row} today={outlook.today} scale={scale} />
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    summary: { flexShrink: 0, marginHorizontal: 2, marginTop: 8, marginBottom: 4 }
});

export default Week;

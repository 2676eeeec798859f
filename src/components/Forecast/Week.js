import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { column } from "@/advice/calendar";
import { weekRows } from "@/advice/week";
import { weekSummary } from "@/advice/weekSummary";
import Label from "@/components/Common/Label";
import useIsCramped from "@/hooks/useIsCramped";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { weekText } from "@/i18n/weekWords";
import { selectWearer } from "@/state/selectors";
import { highest, lowest } from "@/utils/numbers";
import { widthInLetters } from "@/utils/text";
import { fonts, textSize } from "@/utils/theme";

import DayRow from "./DayRow";

const DIGIT_WIDTH = 8.4;
// Past this many letters, large type would push the fifth row off the screen.
const LONG_SUMMARY = 125;

const Week = ({ outlook }) => {
    const words = useWording();
    const textScale = useTextScale();
    const isCramped = useIsCramped();
    const rows = weekRows(outlook, useSelector(selectWearer));
    const summary = weekSummary(rows);
    const text = summary
        ? weekText(words, summary, outlook.today)
        : words.t("forecast.noForecast");
    const isLong = widthInLetters(text) > LONG_SUMMARY;

    const [minC, maxC] = [lowest(column(rows, "minC")), highest(column(rows, "maxC"))];
    const figureWidth =
        Math.max(words.temp(minC).length, words.temp(maxC).length) * DIGIT_WIDTH;
    const scale = { minC, maxC, figureWidth };
    return (
        <>
            <Label
                kind="headline"
                testID="week-summary"
                style={[styles.summary, isLong && styles.long]}
            >
                {text}
            </Label>
            {rows.map((row) => (
                <DayRow key={row.date} {...{ row, words, scale, textScale, isCramped }} />
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    summary: {
        flexShrink: 0,
        marginHorizontal: 2,
        marginTop: 8,
        marginBottom: 4,
        fontSize: textSize(22)
    },
    long: { fontSize: textSize(16), fontFamily: fonts.regular }
});

export default memo(Week);

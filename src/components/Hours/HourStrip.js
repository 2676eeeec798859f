import { memo, useMemo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { isWaking } from "@/advice/days";
import layout from "@/components/Common/layout";
import useColumnWidth from "@/hooks/useColumnWidth";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";

import Curve from "./Curve";
import HourCell from "./HourCell";
import { dropsOf, stripSizes } from "./stripSizes";
import useSidewaysScroll from "./useSidewaysScroll";

const HourStrip = ({ cells, chosen, opensAtMorning, onChoose }) => {
    const words = useWording();
    const textScale = useTextScale();
    const columnWidth = useColumnWidth();
    const uses24Hours = useSelector((state) => state.device.uses24Hours);
    const sizes = useMemo(
        () => stripSizes({ columnWidth, textScale, uses24Hours }),
        [columnWidth, textScale, uses24Hours]
    );
    const drops = useMemo(
        () =>
            dropsOf(
                cells.map(({ hour }) => hour.tempC),
                sizes.rise
            ),
        [cells, sizes]
    );
    const morning = opensAtMorning ? cells.findIndex(({ hour }) => isWaking(hour)) : 0;
    const scrolling = useSidewaysScroll(Math.max(0, morning) * sizes.cellWidth);

    return (
        <ScrollView
            horizontal
            role="group"
            aria-label={words.t("forecast.hourly")}
            showsHorizontalScrollIndicator={false}
            style={[layout.glass, styles.strip]}
            {...scrolling}
        >
            {cells.map((cell, index) => (
                <HourCell
                    key={cell.hour.at}
                    cell={cell}
                    words={words}
                    sizes={sizes}
                    drop={drops[index]}
                    isChosen={cell.hour.at === chosen}
                    onChoose={onChoose}
                />
            ))}
            <Curve drops={drops} sizes={sizes} />
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 }
});

export default memo(HourStrip);

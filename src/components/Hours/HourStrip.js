import { memo, useMemo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { stripOf } from "@/advice/strip";
import layout from "@/components/Common/layout";
import useColumnWidth from "@/hooks/useColumnWidth";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { hourOf } from "@/utils/time";

import Curve from "./Curve";
import HourCell from "./HourCell";
import { dropsOf, stripSizes } from "./stripSizes";
import useOpeningScroll from "./useOpeningScroll";
import useSidewaysWheel from "./useSidewaysWheel";

const HourStrip = ({ outlook, hours, opensAtHour, returns, chosen, onChoose }) => {
    const words = useWording();
    const textScale = useTextScale();
    const columnWidth = useColumnWidth();
    const uses24Hours = useSelector((state) => state.device.uses24Hours);
    const sizes = useMemo(
        () => stripSizes({ columnWidth, textScale, uses24Hours }),
        [columnWidth, textScale, uses24Hours]
    );
    const cells = useMemo(() => stripOf(hours, outlook), [hours, outlook]);
    const drops = useMemo(
        () =>
            dropsOf(
                hours.map(({ tempC }) => tempC),
                sizes.rise
            ),
        [hours, sizes]
    );
    const opening = hours.findIndex(({ time }) => hourOf(time) >= opensAtHour);
    const { ref, contentOffset } = useOpeningScroll(
        Math.max(0, opening) * sizes.cellWidth,
        returns
    );
    useSidewaysWheel(ref);

    return (
        <ScrollView
            ref={ref}
            horizontal
            role="group"
            aria-label={words.t("forecast.hourly")}
            contentOffset={contentOffset}
            showsHorizontalScrollIndicator={false}
            style={[layout.glass, styles.strip]}
        >
            {cells.map((cell, index) => (
                <HourCell
                    key={cell.hour.at}
                    cell={cell}
                    words={words}
                    sizes={sizes}
                    drop={drops[index]}
                    isChosen={cell.hour === chosen}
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

import Row from "@/components/Common/Row";
import useSetting from "@/hooks/useSetting";
import { useWording } from "@/hooks/useWording";

import { areaOfResult } from "./tellApart";

const METRES_PER_FOOT = 0.3048;

const PlaceResult = ({ result, results, onPress }) => {
    const { t, series } = useWording();
    const [unit] = useSetting("unit");
    const heightNote = (metres) =>
        unit === "F"
            ? t("search.feetUp", { height: Math.round(metres / METRES_PER_FOOT) })
            : t("search.metresUp", { height: Math.round(metres) });
    const lines = [
        series(areaOfResult(result, results)),
        result.heightM && heightNote(result.heightM)
    ];
    return (
        <Row
            testID="place-result"
            title={result.name}
            detail={lines.filter(Boolean).join("\n")}
            onPress={onPress}
        />
    );
};

export default PlaceResult;

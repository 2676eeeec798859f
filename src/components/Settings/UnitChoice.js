import Choice from "@/components/Common/Choice";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";

const OPTIONS = ["C", "F"].map((unit) => ({
    value: unit,
    title: `°${unit}`,
    testID: `unit-${unit}`
}));

const UnitChoice = () => {
    const [unit, setUnit] = useSetting("unit");
    return (
        <Choice
            label={useT()("settings.unit")}
            options={OPTIONS}
            chosen={unit}
            onChoose={setUnit}
        />
    );
};

export default UnitChoice;

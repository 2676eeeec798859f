import SwitchRow from "@/components/Common/SwitchRow";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";

const SeasonSwitch = ({ season: { id, toggle } }) => {
    const t = useT();
    const [isOn, setIsOn] = useSetting(toggle);
    return (
        <SwitchRow
            testID={`alerts-${id}`}
            title={t(`season.banner.${id}`)}
            detail={t(`settings.seasonMonths.${id}`)}
            isOn={isOn}
            onChange={setIsOn}
        />
    );
};

export default SeasonSwitch;

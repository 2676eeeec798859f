import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Problem from "@/components/Common/Problem";
import Row from "@/components/Common/Row";
import { useT } from "@/hooks/useWording";
import { CURRENT } from "@/state/places/slice";
import { selectActiveKey } from "@/state/selectors";
import { colors } from "@/utils/theme";

import useCurrentLocation from "./useCurrentLocation";

const CurrentLocationRow = ({ title, testID, isHidden = false, onChosen }) => {
    const t = useT();
    const isActive = useSelector(
        (state) => state.settings.onboarded && selectActiveKey(state) === CURRENT
    );
    const { choose, isLocating, problem } = useCurrentLocation(onChosen);
    return (
        <>
            {!isHidden && (
                <Row
                    testID={testID}
                    title={title}
                    detail={isLocating && t("places.locating")}
                    aria-current={isActive}
                    onPress={choose}
                >
                    <Icon
                        name={isActive ? "check" : "navigation"}
                        color={isActive ? colors.sun : colors.text}
                    />
                </Row>
            )}
            {problem && <Problem>{t(problem)}</Problem>}
        </>
    );
};

export default CurrentLocationRow;

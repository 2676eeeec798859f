import { Linking } from "react-native";

import LinkRow from "@/components/Common/LinkRow";
import { useT } from "@/hooks/useWording";

/** A phone does not ask again after a refusal, so this leads to its settings. */
const AllowLocationRow = () => {
    const t = useT();
    return (
        <LinkRow
            testID="allow-location"
            title={t("places.useCurrent")}
            detail={t("action.systemSettings")}
            onPress={() => Linking.openSettings()}
        />
    );
};

export default AllowLocationRow;

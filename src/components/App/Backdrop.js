import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import layout from "@/components/Common/layout";
import ScreenSky from "@/components/Sky/ScreenSky";

import { screenOf } from "./tabs";

/** A route's sky from edge to edge, and on it the app's one column. */
const Backdrop = ({ route: { name, params }, children }) => {
    const { top, bottom } = useSafeAreaInsets();
    // Everywhere else, the foot stands between the column and the home bar.
    const margins = { marginTop: top, marginBottom: name === "onboarding" ? bottom : 0 };
    return (
        <>
            <ScreenSky screen={screenOf(name)} date={params?.date} />
            <View style={[layout.fill, layout.column, margins]}>{children}</View>
        </>
    );
};

export default Backdrop;

import { StyleSheet, View } from "react-native";

import layout from "@/components/Common/layout";
import useSetting from "@/hooks/useSetting";
import { colors } from "@/utils/theme";

import Foot from "./Foot";
import Toast from "./Toast";

/** What stands around all the screens, once: the toast and the foot. */
const Frame = ({ children }) => {
    const [isOnboarded] = useSetting("onboarded");
    return (
        <View style={styles.frame}>
            <View role="main" style={layout.fill}>
                {children}
                <Toast />
            </View>
            {isOnboarded && <Foot />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.night }
});

export default Frame;

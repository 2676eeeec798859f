import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import { translatorFor } from "@/i18n/translator";
import { getStore } from "@/runtime/store";
import { colors } from "@/utils/theme";

import useTakeOver from "./useTakeOver";

/** Stands in for the whole app, store provider included, when a screen throws. */
const Crash = ({ retry }) => {
    const t = translatorFor(getStore().getState().settings?.language);
    useTakeOver();
    useEffect(() => {
        SplashScreen.hide();
    }, []);
    return (
        <View role="main" style={styles.page}>
            <Message
                icon="alert-circle"
                level={1}
                title={t("failure.crash")}
                detail={t("failure.crashHelp")}
            >
                <Button testID="retry" title={t("failure.tryAgain")} onPress={retry} />
            </Message>
        </View>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.night }
});

export default Crash;

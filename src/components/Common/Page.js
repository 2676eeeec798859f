import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    View
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "@/hooks/useWording";
import { sizes } from "@/utils/theme";

import Heading from "./Heading";
import IconButton from "./IconButton";
import layout from "./layout";

/** A plain screen: a title, perhaps a way back, and contents clear of the keyboard. */
const Page = ({ title, onBack, footer, children }) => {
    const t = useT();
    const { top } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === "android"}
            // The page measures itself from below the status bar, the keyboard from above.
            keyboardVerticalOffset={top}
            style={layout.fill}
        >
            <View style={[styles.bar, onBack && styles.barWithBack]}>
                {onBack && (
                    <IconButton
                        icon="chevron-left"
                        size={26}
                        label={t("action.back")}
                        onPress={onBack}
                    />
                )}
                <Heading>{title}</Heading>
            </View>
            <ScrollView
                contentContainerStyle={[layout.page, styles.contents]}
                keyboardShouldPersistTaps="handled"
                automaticallyAdjustKeyboardInsets
            >
                {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 56,
        paddingVertical: 6,
        paddingHorizontal: sizes.gutter
    },
    barWithBack: { paddingLeft: 4 },
    contents: { gap: 18 },
    footer: { padding: sizes.gutter }
});

export default Page;

import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Heading from "@/components/Common/Heading";
import IconButton from "@/components/Common/IconButton";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import useScreenLeft from "@/hooks/useScreenLeft";
import { useT } from "@/hooks/useWording";
import { colors, sizes } from "@/utils/theme";

import useBrowserBack from "./useBrowserBack";

/** A panel over the foot of the screen. Back, Escape and a tap outside it close it. */
const Sheet = ({ title, onClose, children }) => {
    const t = useT();
    const { top, bottom } = useSafeAreaInsets();
    useBrowserBack(onClose);
    // A widget or a notification can open another screen under it.
    useScreenLeft(onClose);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <View
                style={[styles.veil, { paddingTop: top }]}
                onAccessibilityEscape={onClose}
            >
                <View testID="sheet" style={[layout.column, styles.sheet]}>
                    <View style={[layout.spread, styles.head]}>
                        <Heading>{title}</Heading>
                        <IconButton
                            testID="sheet-close"
                            icon="x"
                            label={t("sheet.close")}
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView
                        contentContainerStyle={[
                            layout.page,
                            { paddingBottom: bottom + sizes.gap }
                        ]}
                    >
                        {children}
                    </ScrollView>
                </View>
                <Touchable
                    aria-hidden
                    role="none"
                    tabIndex={-1}
                    onPress={onClose}
                    style={layout.fill}
                />
            </View>
        </Modal>
    );
};

const styles = StyleSheet.create({
    veil: { flex: 1, flexDirection: "column-reverse", backgroundColor: colors.veil },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: 26,
        borderTopRightRadius: 26,
        backgroundColor: colors.sheet
    },
    head: { paddingTop: 10, paddingLeft: sizes.gutter, paddingRight: 4 }
});

export default Sheet;

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import layout from "@/components/Common/layout";
import useAnnouncement from "@/hooks/useAnnouncement";
import useColumnWidth from "@/hooks/useColumnWidth";
import useToastText from "@/hooks/useToastText";
import { useT } from "@/hooks/useWording";
import { toastDismissed } from "@/state/toast";
import { colors, sizes } from "@/utils/theme";
import { SECOND } from "@/utils/time";

const SHOWN_FOR = 7 * SECOND;

const Toast = () => {
    const t = useT();
    const dispatch = useDispatch();
    const toast = useSelector((state) => state.toast);
    const text = useToastText();
    const width = useColumnWidth() - 2 * sizes.gutter;
    useAnnouncement(text);

    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(() => dispatch(toastDismissed()), SHOWN_FOR);
        return () => clearTimeout(timer);
    }, [toast, dispatch]);

    if (!toast) return null;
    return (
        <View role="alert" testID="toast" style={[layout.row, styles.toast, { width }]}>
            <Label style={styles.text}>{text}</Label>
            <Touchable
                aria-label={t("action.dismiss")}
                onPress={() => dispatch(toastDismissed())}
                style={styles.dismiss}
            >
                <Icon name="x" color={colors.ink} />
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    toast: {
        position: "absolute",
        alignSelf: "center",
        bottom: 20,
        paddingLeft: 14,
        borderRadius: 14,
        backgroundColor: colors.text
    },
    text: { flex: 1, paddingVertical: 10, color: colors.ink },
    dismiss: { alignItems: "center" }
});

export default Toast;

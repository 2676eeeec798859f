import { useRef } from "react";
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    View
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/utils/theme";

import TitleBar from "./TitleBar";
import layout from "./layout";
import { ScrollerContext } from "./useReveal";

/**
 * A plain screen: a title, perhaps a way back, and contents clear of the keyboard. Other
 * props go to `Scroller`, which can be a FlatList. A new `contentsKey` starts at the top.
 */
const Page = ({
    title,
    aside,
    onBack,
    footer,
    contentsKey,
    Scroller = ScrollView,
    ...props
}) => {
    const { top } = useSafeAreaInsets();
    const scrollerRef = useRef(null);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === "android"}
            // The page measures itself from below the status bar, the keyboard from above.
            keyboardVerticalOffset={top}
            style={layout.fill}
        >
            {title && <TitleBar title={title} aside={aside} onBack={onBack} />}
            <ScrollerContext value={scrollerRef}>
                <Scroller
                    key={contentsKey}
                    ref={scrollerRef}
                    contentContainerStyle={[layout.page, styles.contents]}
                    keyboardShouldPersistTaps="handled"
                    automaticallyAdjustKeyboardInsets
                    {...props}
                />
            </ScrollerContext>
            {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    contents: { gap: 18 },
    footer: { padding: sizes.gutter }
});

export default Page;

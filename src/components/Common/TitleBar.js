import { StyleSheet, View } from "react-native";

import { useT } from "@/hooks/useWording";
import { sizes } from "@/utils/theme";

import Heading from "./Heading";
import IconButton from "./IconButton";
import Label from "./Label";
import layout from "./layout";

const TitleBar = ({ title, aside, onBack }) => {
    const t = useT();
    return (
        <View style={[styles.bar, onBack && styles.barWithBack]}>
            {onBack && (
                <IconButton
                    icon="chevron-left"
                    size={26}
                    label={t("action.back")}
                    onPress={onBack}
                />
            )}
            <View style={[layout.wrap, styles.words]}>
                <Heading>{title}</Heading>
                {aside && <Label kind="note">{aside}</Label>}
            </View>
        </View>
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
    words: { flex: 1, justifyContent: "space-between", rowGap: 0 }
});

export default TitleBar;

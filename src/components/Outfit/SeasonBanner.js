import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { typhoonGaleOf } from "@/advice/tips";
import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { whenText } from "@/i18n/spellWords";
import { colors } from "@/utils/theme";

import Accessory from "./Accessory";

const WORDS_WIDTH = 110;

const SeasonBanner = ({ day, outfit, banner: { season, ids }, onOpen, onTurnOff }) => {
    const words = useWording();
    const minWidth = WORDS_WIDTH * useTextScale();
    const height = useRef(0);
    const name = words.t(`season.banner.${season.id}`);
    const gale = season.id === "typhoon" && typhoonGaleOf(outfit);
    return (
        <View
            testID={`season-${season.id}`}
            style={styles.banner}
            onLayout={({ nativeEvent }) => {
                height.current = nativeEvent.layout.height;
            }}
        >
            {ids.map((id) => (
                <Accessory
                    key={outfit.swappedFrom[id]}
                    id={id}
                    original={outfit.swappedFrom[id]}
                    onOpen={onOpen}
                />
            ))}
            <Label kind="control" style={[styles.words, { minWidth }]}>
                {name}
                <Label kind="note">
                    {ids.length > 0 && ` · ${words.itemsInSentence(ids)}`}
                    {gale &&
                        `\n${words.t("season.gale", { when: whenText(words, gale, day) })}`}
                </Label>
            </Label>
            <IconButton
                testID="season-off"
                icon="x"
                size={16}
                label={`${words.t("season.turnOff")}: ${name}`}
                onPress={() => onTurnOff(season, height.current)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        paddingHorizontal: 2,
        backgroundColor: colors.season
    },
    words: { flex: 1, paddingLeft: 6, paddingVertical: 4 }
});

export default SeasonBanner;

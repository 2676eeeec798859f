import { StyleSheet, View } from "react-native";

import { byReason } from "@/advice/accessories";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useTextScale from "@/hooks/useTextScale";
import { useWording } from "@/hooks/useWording";
import { reasonText } from "@/i18n/outfitWords";
import { widthInLetters } from "@/utils/text";

import Accessory from "./Accessory";
import SeasonBanners from "./SeasonBanners";

const LETTER_WIDTH = 7;

/** A reason stands beside its items if it fits there on two lines, else under them. */
const leastWidthOf = (text) =>
    LETTER_WIDTH *
    Math.max(
        widthInLetters(text) * 0.55,
        ...(text.match(/[!-ɏ]+/g) ?? []).map(widthInLetters)
    );

const AccessoriesCard = ({ day, outfit, onOpen }) => {
    const words = useWording();
    const textScale = useTextScale();
    const rows = byReason(outfit).map(({ reason, ids }) => ({
        ids,
        text: reasonText(words, reason, day)
    }));
    return (
        <View
            role="group"
            aria-label={words.t("slot.accessories")}
            style={[layout.glass, styles.card]}
        >
            {rows.map(({ ids, text }, index) => (
                <View
                    key={index}
                    testID="reason"
                    style={[styles.row, index === 0 && styles.first]}
                >
                    {ids.map((id) => (
                        <Accessory
                            key={outfit.swappedFrom[id]}
                            isNamed
                            id={id}
                            original={outfit.swappedFrom[id]}
                            onOpen={onOpen}
                        />
                    ))}
                    <Label
                        kind="note"
                        style={[
                            styles.reason,
                            { minWidth: leastWidthOf(text) * textScale }
                        ]}
                    >
                        {text}
                    </Label>
                </View>
            ))}
            <SeasonBanners day={day} outfit={outfit} onOpen={onOpen}>
                {!rows.length && (
                    <Label kind="note" style={styles.none}>
                        {words.t("slot.noAccessories")}
                    </Label>
                )}
            </SeasonBanners>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { overflow: "hidden" },
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: 7,
        paddingLeft: 9,
        paddingRight: 12,
        paddingBottom: 3
    },
    first: { paddingTop: 4 },
    reason: { flex: 1, paddingVertical: 4, textAlign: "right" },
    none: { padding: 14, textAlign: "center" }
});

export default AccessoriesCard;

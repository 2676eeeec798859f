import { StyleSheet } from "react-native";

import { itemsOf } from "@/advice/wardrobe";
import Fact from "@/components/Common/Fact";
import Label from "@/components/Common/Label";
import Garment from "@/components/Garment/Garment";
import useColumnWidth from "@/hooks/useColumnWidth";
import { sizes } from "@/utils/theme";

const WORDS_WIDTH = 92;
const MARGINS = 2 * (sizes.gutter + 12);

/** Draws every item of an outfit, and words those `named`. A screen reader gets them all. */
const OutfitLine = ({ outfit, named, words, textScale, hasTestIds = false }) => {
    const ids = itemsOf(outfit);
    const room = useColumnWidth() - MARGINS - WORDS_WIDTH;
    const size = Math.max(24, Math.min(36, Math.floor(room / ids.length)));
    return (
        <Fact label={words.items(ids)} style={styles.outfit}>
            {ids.map((id) => (
                <Garment
                    key={id}
                    id={id}
                    size={size}
                    testID={hasTestIds ? `item-${id}` : undefined}
                />
            ))}
            <Label
                kind="note"
                style={[styles.words, { minWidth: WORDS_WIDTH * textScale }]}
            >
                {words.items(named)}
            </Label>
        </Fact>
    );
};

const styles = StyleSheet.create({
    outfit: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
    words: { flex: 1, paddingLeft: 4, textAlign: "right" }
});

export default OutfitLine;

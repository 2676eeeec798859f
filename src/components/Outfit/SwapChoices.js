import { StyleSheet, View } from "react-native";

import { SWAPS, withSwap } from "@/advice/swaps";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useIsCramped from "@/hooks/useIsCramped";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

import Tile from "./Tile";

const SwapChoices = ({ id }) => {
    const t = useT();
    const isCramped = useIsCramped();
    const [swaps, setSwaps] = useSetting("swaps");
    const chosen = swaps[id] ?? id;
    return (
        <View style={styles.choices}>
            <Label kind="note">{t("sheet.lasts")}</Label>
            <View
                role="radiogroup"
                aria-label={t(`sheet.inPlaceOf.${id}`)}
                style={[layout.stack, !isCramped && styles.abreast]}
            >
                {[id, ...SWAPS[id]].map((choice) => (
                    <Tile
                        key={choice}
                        testID={`swap-${choice}`}
                        role="radio"
                        aria-checked={choice === chosen}
                        drawing={choice}
                        name={t(choice === "none" ? "sheet.none" : `item.${choice}`)}
                        isRow={isCramped}
                        style={choice === chosen && styles.chosen}
                        onPress={() => setSwaps(withSwap(swaps, id, choice))}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    choices: { gap: 12, marginBottom: 12 },
    abreast: { flexDirection: "row" },
    chosen: { boxShadow: `inset 0 0 0 2px ${colors.sun}` }
});

export default SwapChoices;

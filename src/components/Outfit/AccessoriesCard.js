import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import { useWording } from "@/hooks/useWording";
import { reasonText } from "@/i18n/adviceWords";

import Accessory from "./Accessory";
import SeasonLine from "./SeasonLine";

const AccessoriesCard = ({ accessories, seasonItems }) => {
    const words = useWording();
    return (
        <View
            role="group"
            aria-label={words.t("slot.accessories")}
            style={[layout.glass, styles.card]}
        >
            {accessories.length > 0 && (
                <View style={styles.items}>
                    {accessories.map(({ id, reason }) => (
                        <Accessory
                            key={id}
                            id={id}
                            name={words.item(id)}
                            reason={reasonText(words, reason)}
                        />
                    ))}
                </View>
            )}
            {seasonItems.length > 0 && <SeasonLine ids={seasonItems} />}
            {accessories.length + seasonItems.length === 0 && (
                <Label kind="note" style={layout.centred}>
                    {words.t("slot.noAccessories")}
                </Label>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        minHeight: 50,
        justifyContent: "center",
        gap: 5,
        paddingHorizontal: 12,
        paddingVertical: 8
    },
    items: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 6 }
});

export default AccessoriesCard;

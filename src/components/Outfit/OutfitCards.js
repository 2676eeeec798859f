import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import layout from "@/components/Common/layout";
import useIsCramped from "@/hooks/useIsCramped";

import AccessoriesCard from "./AccessoriesCard";
import GarmentCard from "./GarmentCard";
import ItemSheet from "./ItemSheet";

/** An outfit's items on the screen of `day`. A tap on one opens its sheet. */
const OutfitCards = ({ day, outfit }) => {
    const isCramped = useIsCramped();
    const [opened, setOpened] = useState(null);
    const close = useCallback(() => setOpened(null), []);
    return (
        <View testID="outfit" style={layout.stack}>
            <View style={[layout.stack, !isCramped && styles.abreast]}>
                {["outer", "top", "bottom"].map((slot) => (
                    <GarmentCard
                        key={slot}
                        slot={slot}
                        id={outfit[slot]}
                        original={outfit.swappedFrom[outfit[slot]]}
                        isRow={isCramped}
                        onOpen={setOpened}
                    />
                ))}
            </View>
            <AccessoriesCard day={day} outfit={outfit} onOpen={setOpened} />
            {opened && <ItemSheet id={opened.id} onClose={close} />}
        </View>
    );
};

const styles = StyleSheet.create({
    abreast: { flexDirection: "row" }
});

export default OutfitCards;

import { StyleSheet, View } from "react-native";

import layout from "@/components/Common/layout";
import useIsCramped from "@/hooks/useIsCramped";

import AccessoriesCard from "./AccessoriesCard";
import GarmentCard from "./GarmentCard";

const OutfitCards = ({ outfit }) => {
    const isCramped = useIsCramped();
    return (
        <View testID="outfit" style={layout.stack}>
            <View style={[layout.stack, !isCramped && styles.abreast]}>
                {["outer", "top", "bottom"].map((slot) => (
                    <GarmentCard
                        key={slot}
                        slot={slot}
                        id={outfit[slot]}
                        isRow={isCramped}
                    />
                ))}
            </View>
            <AccessoriesCard
                accessories={outfit.accessories}
                seasonItems={outfit.seasonItems}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    abreast: { flexDirection: "row" }
});

export default OutfitCards;

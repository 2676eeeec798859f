import { StyleSheet, View } from "react-native";

import Garment from "@/components/Garment/Garment";

const Drawings = ({ ids, size, style }) => (
    <View style={[styles.drawings, style]}>
        {ids.map((id) => (
            <Garment key={id} id={id} size={size} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    drawings: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 }
});

export default Drawings;

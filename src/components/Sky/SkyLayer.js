import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";

import Glow from "./Glow";
import { SKIES } from "./skies";

const SkyLayer = ({ name }) => {
    const { stops, glow } = SKIES[name];
    return (
        <LinearGradient colors={stops} style={StyleSheet.absoluteFill}>
            {glow && <Glow {...glow} />}
        </LinearGradient>
    );
};

export default memo(SkyLayer);

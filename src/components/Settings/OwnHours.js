import { View } from "react-native";

import layout from "@/components/Common/layout";

import HourStepper from "./HourStepper";

/** When the person leaves and comes home. It reads and stores both settings itself. */
const OwnHours = () => (
    <View style={layout.stack}>
        <HourStepper end="leave" otherEnd="home" />
        <HourStepper end="home" otherEnd="leave" />
    </View>
);

export default OwnHours;

import { View } from "react-native";

import Heading from "./Heading";
import layout from "./layout";

const Section = ({ title, children }) => (
    <View style={layout.stack}>
        <Heading level={2}>{title}</Heading>
        {children}
    </View>
);

export default Section;

import { View } from "react-native";

import Heading from "./Heading";
import layout from "./layout";

const Section = ({ ref, title, children }) => (
    <View ref={ref} style={layout.stack}>
        <Heading level={2}>{title}</Heading>
        {children}
    </View>
);

export default Section;

import { ScrollView, StyleSheet } from "react-native";

import Heading from "./Heading";
import Icon from "./Icon";
import Label from "./Label";
import layout from "./layout";

/** Fills a screen that has nothing else to show. `children` say what to do next. */
const Message = ({ icon, title, detail, level = 2, children }) => (
    <ScrollView contentContainerStyle={styles.message}>
        <Icon name={icon} size={44} />
        <Heading level={level} kind="headline" style={layout.centred}>
            {title}
        </Heading>
        {detail && <Label style={layout.centred}>{detail}</Label>}
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    message: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: 14,
        padding: 16
    }
});

export default Message;

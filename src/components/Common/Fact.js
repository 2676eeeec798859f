import { Platform, View } from "react-native";

// Browsers read a label in place of the contents only for some roles.
const ROLE = Platform.OS === "web" ? "img" : undefined;

/** Several bits of text and drawing that a screen reader says in one stop. */
const Fact = ({ label, ...props }) => (
    <View accessible role={ROLE} aria-label={label} {...props} />
);

export default Fact;

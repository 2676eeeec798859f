import { useWindowDimensions } from "react-native";

/** How much larger than usual the user has set text: 2 for 200%. */
export default function useTextScale() {
    return useWindowDimensions().fontScale;
}

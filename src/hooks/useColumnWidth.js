import { useWindowDimensions } from "react-native";

import { sizes } from "@/utils/theme";

/** The width of the app's one column, in points. */
export default function useColumnWidth() {
    return Math.min(useWindowDimensions().width, sizes.column);
}

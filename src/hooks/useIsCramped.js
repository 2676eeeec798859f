import { useWindowDimensions } from "react-native";

import { sizes } from "@/utils/theme";

import useTextScale from "./useTextScale";

/** True when the screen, counted in the user's text size, is narrower than `points`. */
export default function useIsCramped(points = 300) {
    const { width } = useWindowDimensions();
    return Math.min(width, sizes.column) / useTextScale() < points;
}

import useColumnWidth from "./useColumnWidth";
import useTextScale from "./useTextScale";

/** True when the screen, counted in the user's text size, is narrower than `points`. */
export default function useIsCramped(points = 300) {
    return useColumnWidth() / useTextScale() < points;
}

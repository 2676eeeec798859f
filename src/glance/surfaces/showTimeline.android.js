import showOnSurfaces from "./showOnSurfaces";

const SURFACES = [() => import("./android/redrawWidgets")];

export default function showTimeline(entries) {
    return showOnSurfaces(SURFACES, entries);
}

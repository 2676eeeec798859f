import showOnSurfaces from "./showOnSurfaces";

const SURFACES = [() => import("./ios/updateWidget"), () => import("./ios/sendToWatch")];

export default function showTimeline(entries) {
    return showOnSurfaces(SURFACES, entries);
}

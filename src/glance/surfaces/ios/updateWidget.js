import { createWidget } from "expo-widgets";

import { colors, uvColors } from "@/utils/theme";

import todayLink from "../todayLink";
import widgetLayout from "./widgetLayout";

const widget = createWidget("OutfitWidget", widgetLayout);

const { text, muted, ink, night, sun } = colors;
const colorsFor = (uvBand) => ({
    text,
    muted,
    ink,
    night,
    sun,
    uv: uvColors[uvBand || "unknown"]
});

export default function updateWidget(entries) {
    widget.updateTimeline(
        // Only the watch lists the whole outfit, and the extension has little memory.
        entries.map(({ at, outfit, uvBand, ...drawn }) => ({
            date: new Date(at),
            // The layout can import nothing of the app's, so these travel with each entry.
            props: { ...drawn, link: todayLink, colors: colorsFor(uvBand) }
        }))
    );
}

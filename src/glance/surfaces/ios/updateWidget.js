import { createWidget } from "expo-widgets";

import { colors } from "@/utils/theme";

import todayLink from "../todayLink";
import widgetLayout from "./widgetLayout";

const widget = createWidget("OutfitWidget", widgetLayout);

// The layout can import nothing of the app's, so these travel with each entry.
const { text, muted, ink, night, warning } = colors;
const constants = { link: todayLink, colors: { text, muted, ink, night, warning } };

export default function updateWidget(entries) {
    widget.updateTimeline(
        // Only the watch lists the whole outfit, and the extension has little memory.
        entries.map(({ at, outfit, ...drawn }) => ({
            date: new Date(at),
            props: { ...drawn, ...constants }
        }))
    );
}

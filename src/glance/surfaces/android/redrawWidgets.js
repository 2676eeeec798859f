import { getWidgetInfo, requestWidgetUpdateById } from "react-native-android-widget";

import OutfitWidget from "./OutfitWidget";

const WIDGET_NAMES = ["Small", "Medium"];

/** Android keeps no timeline: each widget on the home screen gets the present entry. */
export default async function redrawWidgets(entries) {
    const entry = entries.findLast(({ at }) => at <= Date.now()) ?? entries[0];
    const placed = await Promise.all(WIDGET_NAMES.map((name) => getWidgetInfo(name)));
    // One by one, because `requestWidgetUpdate` resolves before it has drawn.
    await Promise.all(
        placed.flat().map(({ widgetName, widgetId }) =>
            requestWidgetUpdateById({
                widgetName,
                widgetId,
                renderWidget: () => <OutfitWidget name={widgetName} entry={entry} />
            })
        )
    );
}

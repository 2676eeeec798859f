import buildTimeline from "@/glance/timeline";
import { selectScene } from "@/state/selectors";
import { whenLoaded } from "@/state/store";

import OutfitWidget from "./OutfitWidget";

/** Answers Android's call for a picture, which also comes while the app is shut. */
export default async function drawFromStore({ widgetInfo, renderWidget }) {
    const { store, isIntact } = await whenLoaded();
    const scene = selectScene(store.getState());
    // With settings unread, asking to open the app is better than someone else's outfit.
    const snapshot = isIntact ? scene.snapshot : null;
    const [entry] = buildTimeline({ ...scene, snapshot }, Date.now());
    renderWidget(<OutfitWidget name={widgetInfo.widgetName} entry={entry} />);
}

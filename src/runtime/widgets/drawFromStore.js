import OutfitWidget from "@/glance/surfaces/android/OutfitWidget";
import buildTimeline from "@/glance/timeline";
import { whenLoaded } from "@/runtime/store";
import { checkLocationPermission } from "@/state/device/thunks";
import { selectScene } from "@/state/scene";
import { readFollowedCaches } from "@/state/weather/thunks";

/** Answers Android's call for a picture, which also comes while the app is shut. */
export default async function drawFromStore({ widgetInfo, renderWidget }) {
    // Settings that could not be read count as not onboarded, which asks to open the app.
    const { store } = await whenLoaded();
    await store.dispatch(checkLocationPermission());
    await store.dispatch(readFollowedCaches());
    const [entry] = buildTimeline(selectScene(store.getState()), Date.now());
    renderWidget(<OutfitWidget name={widgetInfo.widgetName} entry={entry} />);
}

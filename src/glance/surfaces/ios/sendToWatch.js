import {
    getIsWatchAppInstalled,
    updateApplicationContext
} from "react-native-watch-connectivity";

import { SECOND, delay } from "@/utils/time";

// The import starts the session. It drops what is sent before it is active, and does not
// say when that is.
const sessionStarted = delay(SECOND);

export default async function sendToWatch(entries) {
    await sessionStarted;
    if (!(await getIsWatchAppInstalled())) return;
    // What is left is `GlanceEntry` in the watch's Swift.
    const drawn = entries.map(
        ({ periods, uv, uvBand, premiumLine, item, ...rest }) => rest
    );
    updateApplicationContext({ timeline: JSON.stringify(drawn) });
}

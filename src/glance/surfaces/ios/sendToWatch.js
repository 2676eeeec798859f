import {
    getIsWatchAppInstalled,
    updateApplicationContext
} from "react-native-watch-connectivity";

import { SECOND, delay } from "@/utils/time";

// The first call starts the session. Until that is active it sees no watch, and nothing
// says when it is: so a "no" is asked about again.
const hasWatch = async () =>
    (await getIsWatchAppInstalled()) ||
    delay(SECOND).then(() => getIsWatchAppInstalled());

export default async function sendToWatch(entries) {
    if (!(await hasWatch())) return;
    // What is left is `GlanceEntry` in the watch's Swift.
    const drawn = entries.map(
        ({ periods, uv, uvBand, premiumLine, item, ...rest }) => rest
    );
    updateApplicationContext({ timeline: JSON.stringify(drawn) });
}

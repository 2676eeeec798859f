import {
    getIsWatchAppInstalled,
    updateApplicationContext
} from "react-native-watch-connectivity";

import { SECOND, delay } from "@/utils/time";

// The name is in every entry, and iOS refuses a large timeline.
const MAX_PLACE_LENGTH = 40;

// The first call starts the session. Until that is active it sees no watch, and nothing
// says when it is: so a "no" is asked about again.
const hasWatch = async () =>
    (await getIsWatchAppInstalled()) ||
    delay(SECOND).then(() => getIsWatchAppInstalled());

export default async function sendToWatch(entries) {
    if (!(await hasWatch())) return;
    // What is left is `GlanceEntry` in the watch's Swift.
    const drawn = entries.map(
        ({ periods, uv, uvBand, premiumLine, item, place, ...rest }) => ({
            ...rest,
            place: [...place].slice(0, MAX_PLACE_LENGTH).join("")
        })
    );
    updateApplicationContext({ timeline: JSON.stringify(drawn) });
}

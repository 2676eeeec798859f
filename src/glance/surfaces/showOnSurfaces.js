import { isRunningInExpoGo } from "expo";

import { logError } from "@/utils/log";

/**
 * Hands the entries to each surface, whatever becomes of the others. Surfaces come as
 * loaders because their native modules throw on import in Expo Go, which lacks them.
 */
export default async function showOnSurfaces(loaders, entries) {
    if (isRunningInExpoGo()) return;
    await Promise.all(
        loaders.map(async (load) => {
            try {
                const { default: show } = await load();
                await show(entries);
            } catch (error) {
                // The next foreground sends the timeline again.
                logError("updating a widget or the watch", error);
            }
        })
    );
}

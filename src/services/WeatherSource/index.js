import env from "@/env";
import ServiceError from "@/services/ServiceError";

/** Which source this build uses. A snapshot from the other one counts as no cache. */
export const sourceName = () => (env.forecastUrl ? "provider" : "sample");

const loadSource = () =>
    env.forecastUrl ? import("./providerSource") : import("./sampleSource");

export default {
    /**
     * A WeatherSnapshot, or a ServiceError. `timezone` is null for the current location;
     * `options` has the `phoneZone`, and the local version's `week` and `outcome`.
     */
    async fetch(lat, lon, timezone, options) {
        // Loaded on demand: drawing the cached outfit needs neither version.
        const { default: source } = await loadSource().catch(
            ServiceError.throwUnreachable
        );
        return source.fetch(lat, lon, timezone, options);
    }
};

import env from "@/env";
import { SECOND } from "@/utils/time";

import ServiceError from "./ServiceError";

const TIMEOUT = 15 * SECOND;

/** The reply's body. Broken JSON arrives as a string, for the caller's schema to refuse. */
export default async function askProvider(url, params) {
    // A timer of our own also ends a reply that trickles in, on every platform alike.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT);
    try {
        // Imported by both services, it would be bundled into the launch.
        const { default: axios } = await import("axios");
        const { data } = await axios.get(url, {
            params: { ...params, apikey: env.providerKey || undefined },
            signal: deadline.signal
        });
        return data;
    } catch (error) {
        if (deadline.signal.aborted) throw new ServiceError("slow");
        const status = error.response?.status;
        throw status >= 300
            ? ServiceError.fromStatus(status)
            : new ServiceError("unreachable");
    } finally {
        clearTimeout(timer);
    }
}

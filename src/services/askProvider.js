import env from "@/env";
import { SECOND } from "@/utils/time";

import ServiceError from "./ServiceError";

const TIMEOUT = 15 * SECOND;

/** The reply's body. Broken JSON arrives as a string, for the caller's schema to refuse. */
export default async function askProvider(url, params) {
    // Both services use it, so a plain import would be bundled into the launch.
    const { default: axios } = await import("axios").catch(ServiceError.throwUnreachable);
    // A timer of our own also ends a reply that trickles in, on every platform alike.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT);
    try {
        const { data } = await axios.get(url, {
            params: { ...params, apikey: env.providerKey || undefined },
            signal: deadline.signal
        });
        return data;
    } catch (error) {
        if (deadline.signal.aborted) throw new ServiceError("slow");
        const status = error.response?.status;
        if (status >= 300) throw ServiceError.fromStatus(status);
        if (!error.isAxiosError) throw error;
        ServiceError.throwUnreachable(error);
    } finally {
        clearTimeout(timer);
    }
}

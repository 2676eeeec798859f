import { SECOND, delay } from "@/utils/time";

import ServiceError from "./ServiceError";

/** Acts out what a provider can do to a call, for the local versions of the services. */
export default async function simulateOutcome(outcome) {
    if (outcome === "slow") await delay(10 * SECOND);
    if (outcome === "unreachable") throw new ServiceError("unreachable");
    if (outcome === "refusing") throw ServiceError.fromStatus(429);
}

import simulateOutcome from "../simulateOutcome";
import findBundled from "./findBundled";

export default async function findLocally(query, { language, outcome } = {}) {
    // A query that is too long is refused before any simulated wait.
    const bundled = findBundled(query, { language });
    await simulateOutcome(outcome);
    return bundled;
}

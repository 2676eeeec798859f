/**
 * A failed call. `kind` is what the user is told: "offline", "unreachable", "slow",
 * "refused", "busy", "unreadable" or, for a search, "tooLong".
 */
export default class ServiceError extends Error {
    constructor(kind, status = null) {
        super(status ? `${kind} (${status})` : kind);
        this.kind = kind;
        this.status = status;
    }

    static fromStatus(status) {
        return new ServiceError(status === 429 ? "busy" : "refused", status);
    }
}

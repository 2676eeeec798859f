/**
 * A call that failed through no mistake of the app's. `kind` is what the user is told:
 * "offline", "unreachable", "slow", "refused", "busy", "down" or "unreadable"; for a
 * forecast also "short" or "clock", and for a search "tooLong".
 */
export default class ServiceError extends Error {
    constructor(kind, status = null) {
        super(status ? `${kind} (${status})` : kind);
        this.kind = kind;
        this.status = status;
    }

    static fromStatus(status) {
        if (status >= 500) return new ServiceError("down", status);
        return new ServiceError(status === 429 ? "busy" : "refused", status);
    }

    /** For a `catch`. It also serves `import()`, which in a browser is a request. */
    static throwUnreachable(cause) {
        throw Object.assign(new ServiceError("unreachable"), { cause });
    }
}

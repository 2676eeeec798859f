import moment from "moment";

import { readRecord, writeRecord } from "@/utils/records";

// The local version: a test store with its own record of purchases. Nothing is charged.

const RECORD = "purchases";
const PRODUCTS = [
    { id: "monthly", months: 1 },
    { id: "yearly", months: 12 }
];

const entitlement = async () => {
    const { status, data } = await readRecord(RECORD);
    if (status === "failed") throw new Error("The purchases could not be read");
    const { productId = null, expiresAt = null } = data ?? {};
    return {
        isPremium: Date.now() < Date.parse(expiresAt),
        productId,
        expiresAt,
        lastVerifiedAt: new Date().toISOString()
    };
};

const sell = async (productId, outcome) => {
    // Like a real store, it sells no second subscription.
    const held = await entitlement();
    if (held.isPremium) return held;
    if (outcome === "cancel") return null;
    if (outcome === "failure") throw new Error("The test purchase failed");

    const { months } = PRODUCTS.find(({ id }) => id === productId);
    const end = moment.utc().add(outcome === "lapse" ? { minutes: 1 } : { months });
    await writeRecord(RECORD, { productId, expiresAt: end.toISOString() });
    return entitlement();
};

let sale = null;

export default {
    products: () => PRODUCTS,
    entitlement,
    restore: entitlement,

    /**
     * The Entitlement, or null if the buyer cancels. `outcome` is what to act out. A call
     * made while a purchase is under way joins that one.
     */
    buy: (productId, outcome = "success") =>
        (sale ??= sell(productId, outcome).finally(() => (sale = null)))
};

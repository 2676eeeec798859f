import moment from "moment";

import { readRecord, writeRecord } from "@/utils/records";
import { MINUTE } from "@/utils/time";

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

export default {
    products: () => PRODUCTS,
    entitlement,
    restore: entitlement,

    /** The new Entitlement, or null if the buyer cancels. `outcome` is what to act out. */
    async buy(productId, outcome = "success") {
        if (outcome === "cancel") return null;
        if (outcome === "failure") throw new Error("The test purchase failed");

        // Time already paid for is kept.
        const held = await entitlement();
        const start = moment.utc(held.isPremium ? held.expiresAt : Date.now());
        const { months } = PRODUCTS.find(({ id }) => id === productId);
        const end =
            outcome === "lapse"
                ? new Date(Date.now() + MINUTE)
                : start.add(months, "months");
        await writeRecord(RECORD, { productId, expiresAt: end.toISOString() });
        return entitlement();
    }
};

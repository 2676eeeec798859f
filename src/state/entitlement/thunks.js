import Billing from "@/services/Billing";
import { automatic } from "@/state/automatic";

import { isPremiumAt } from "./premium";
import { entitlementChanged } from "./slice";

// `buy` and `restore` give the key of what to tell the user, or null.

export const buy = (productId, outcome) => async (dispatch) => {
    try {
        const entitlement = await Billing.buy(productId, outcome);
        if (entitlement) dispatch(entitlementChanged(entitlement));
        return entitlement && "premium.bought";
    } catch {
        return "premium.failed";
    }
};

export const restore = () => async (dispatch) => {
    try {
        const entitlement = await Billing.restore();
        if (!entitlement.isPremium) return "premium.nothingToRestore";
        dispatch(entitlementChanged(entitlement));
        return "premium.restored";
    } catch {
        return "premium.restoreFailed";
    }
};

/** Asks the store again when the clock disagrees with the entitlement, either way. */
export const checkExpiry = () => async (dispatch, getState) => {
    const { entitlement } = getState();
    const isInDate = isPremiumAt({ ...entitlement, isPremium: true }, Date.now());
    if (entitlement.isPremium === isInDate) return;
    // With no answer the entitlement still ends at its date, and is asked about again.
    const verified = await Billing.entitlement().catch(() => null);
    if (verified) dispatch(automatic(entitlementChanged(verified)));
};

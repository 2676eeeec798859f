import Billing from "@/services/Billing";
import { automatic } from "@/state/automatic";
import { selectWording } from "@/state/selectors";
import { settingsChanged } from "@/state/settings/slice";
import { toastShown } from "@/state/toast";
import { logError } from "@/utils/log";

import { FREE_NOTIFY_TIME, isPremiumAt } from "./premium";
import { entitlementChanged } from "./slice";

// `buy` and `restore` give the key of what to tell the user, or null.

export const buy = (productId, outcome) => async (dispatch) => {
    try {
        const entitlement = await Billing.buy(productId, outcome);
        if (entitlement) dispatch(entitlementChanged(entitlement));
        return entitlement && "premium.bought";
    } catch (error) {
        logError("buying", error);
        return "premium.failed";
    }
};

export const restore = () => async (dispatch, getState) => {
    try {
        const entitlement = await Billing.restore();
        // Finding nothing takes nothing away, but does replace a damaged record.
        if (entitlement.isPremium || !getState().entitlement.isPremium)
            dispatch(entitlementChanged(entitlement));
        return entitlement.isPremium ? "premium.restored" : "premium.nothingToRestore";
    } catch (error) {
        logError("restoring purchases", error);
        return "premium.restoreFailed";
    }
};

/** Asks the store again when the clock disagrees with the entitlement, either way. */
export const checkExpiry = () => async (dispatch, getState) => {
    const { entitlement } = getState();
    const isInDate = isPremiumAt({ ...entitlement, isPremium: true }, Date.now());
    if (entitlement.isPremium === isInDate) return;
    // With no answer the entitlement still ends at its date, and is asked about again.
    const verified = await Billing.entitlement().catch((error) =>
        logError("verifying the purchase", error)
    );
    if (!verified || getState().entitlement !== entitlement) return;

    const hasLapsed = entitlement.isPremium && !verified.isPremium;
    dispatch(automatic(entitlementChanged({ ...verified, isLapseUntold: hasLapsed })));
    if (verified.isPremium === entitlement.isPremium) return;
    // The chosen time is put aside, in case only the clock was wrong.
    const { notifyTime, notifyTimeBeforeLapse } = getState().settings;
    const times = hasLapsed
        ? { notifyTime: FREE_NOTIFY_TIME, notifyTimeBeforeLapse: notifyTime }
        : { notifyTime: notifyTimeBeforeLapse };
    dispatch(automatic(settingsChanged(times)));
};

/** Separate from `checkExpiry`, which can find the lapse while nobody is looking. */
export const tellOfLapse = () => (dispatch, getState) => {
    const { entitlement, settings } = getState();
    if (!entitlement.isLapseUntold) return;
    dispatch(automatic(entitlementChanged({ ...entitlement, isLapseUntold: false })));
    const hadOwnTime = settings.notifyTimeBeforeLapse !== FREE_NOTIFY_TIME;
    dispatch(
        toastShown({
            key: hadOwnTime ? "lapse.withTime" : "lapse.plain",
            values: { time: selectWording(getState()).clock(FREE_NOTIFY_TIME) },
            isImportant: true
        })
    );
};

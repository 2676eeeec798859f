import { useSelector } from "react-redux";

import { isPremiumAt } from "@/state/entitlement/premium";

import useClock from "./useClock";

export default function useIsPremium() {
    const entitlement = useSelector((state) => state.entitlement);
    return useClock((now) => isPremiumAt(entitlement, now));
}

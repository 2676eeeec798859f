import { createURL, getLinkingURL } from "expo-linking";

import { selectOpeningDay } from "@/hooks/useOpeningDay";
import { getStore } from "@/runtime/store";
import { selectSnapshot } from "@/state/selectors";

import { screenOf } from "./tabs";

/** "today" or "tomorrow" if this launch leads there and has weather to show, else null. */
export default function dayAtLaunch() {
    const state = getStore().getState();
    if (!state.settings.onboarded || !selectSnapshot(state)) return null;
    const path = getLinkingURL()?.replace(createURL(""), "") ?? "";
    const screen = screenOf(path) || selectOpeningDay(state, Date.now());
    return screen === "today" || screen === "tomorrow" ? screen : null;
}

import { useEffect } from "react";
import { useStore } from "react-redux";

import { EVENING } from "@/advice/calendar";
import { openingDay } from "@/advice/wearer";
import { selectPlaceZone, selectWearer } from "@/state/selectors";
import { onResume } from "@/utils/appEvents";
import { onLink, openTab, wasLinkedSince } from "@/utils/links";
import { dateOf, hourOf, toLocalTime } from "@/utils/time";

import useScreen from "./useScreen";

export const selectPlaceTime = (state, instant) =>
    toLocalTime(instant, selectPlaceZone(state));

/** "today" or "tomorrow". */
export const selectOpeningDay = (state, now) =>
    openingDay(selectPlaceTime(state, now), selectWearer(state));

const hasPassedEveningOrMidnight = (state, instants) => {
    const [before, after] = instants
        .map((instant) => selectPlaceTime(state, instant))
        .map((time) => `${dateOf(time)} ${hourOf(time) >= EVENING.from}`);
    return before !== after;
};

/**
 * For the day at `route`, in front or not. `onReopen` is called when it must go back to
 * its first tab: on a widget or a notification, and on a return from the background
 * across 18:00 or midnight. Such a return also chooses again between the two days.
 */
export default function useOpeningDay(route, onReopen) {
    const screen = useScreen();
    const store = useStore();

    useEffect(() => onLink(onReopen), [onReopen]);

    useEffect(
        () =>
            onResume((leftAt) => {
                const [state, now] = [store.getState(), Date.now()];
                if (!hasPassedEveningOrMidnight(state, [leftAt, now])) return;
                onReopen();
                if (!screen.isFocused() || wasLinkedSince(leftAt)) return;
                const opening = `/${selectOpeningDay(state, now)}`;
                if (opening !== route) openTab(opening);
            }),
        [screen, store, route, onReopen]
    );
}

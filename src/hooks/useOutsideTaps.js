import { useEffect } from "react";
import { Linking } from "react-native";
import { useStore } from "react-redux";

import Notifier from "@/services/Notifier";
import { toastShown } from "@/state/toast";
import { noteLink, openTab } from "@/utils/links";
import { addDays, dateOf } from "@/utils/time";

import { selectPlaceTime } from "./useOpeningDay";

/** Hears of widgets and notifications. The router itself follows a widget's link. */
export default function useOutsideTaps() {
    const store = useStore();
    useEffect(() => {
        const links = Linking.addEventListener("url", noteLink);
        const stopNotices = Notifier.listen({
            onTap: ({ date } = {}) => {
                const today = dateOf(selectPlaceTime(store.getState(), Date.now()));
                noteLink();
                openTab(date === addDays(today, 1) ? "/tomorrow" : "/today");
            },
            onShow: ({ title, body }) =>
                store.dispatch(toastShown({ text: `${title}\n${body}` }))
        });
        return () => {
            links.remove();
            stopNotices();
        };
    }, [store]);
}

import { useEffect } from "react";
import { Linking } from "react-native";
import { useDispatch } from "react-redux";

import Notifier from "@/services/Notifier";
import { toastShown } from "@/state/toast";
import { noteLink, openTab } from "@/utils/links";

/** Hears of widgets and notifications. The router itself follows a widget's link. */
export default function useOutsideTaps() {
    const dispatch = useDispatch();
    useEffect(() => {
        const links = Linking.addEventListener("url", noteLink);
        const stopNotices = Notifier.listen({
            onTap: () => {
                noteLink();
                openTab("/today");
            },
            onShow: ({ title, body }) =>
                dispatch(toastShown({ text: `${title}\n${body}` }))
        });
        return () => {
            links.remove();
            stopNotices();
        };
    }, [dispatch]);
}

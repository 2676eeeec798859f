import { useEffect } from "react";

/** Gives an open sheet an entry in the history, so that Back closes it and not the page. */
export default function useBrowserBack(onBack) {
    useEffect(() => {
        // With the router's own state in it, the router takes it for the same screen.
        history.pushState({ ...history.state, isSheet: true }, "");
        addEventListener("popstate", onBack);
        return () => {
            removeEventListener("popstate", onBack);
            if (history.state?.isSheet) history.back();
        };
    }, [onBack]);
}

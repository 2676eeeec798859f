/**
 * The store as one screen sees it. Its state stands still while another screen is in
 * front, and catches up on the way back, so a change redraws only what can be seen.
 */
export default function storeWhileFocused(store, navigation) {
    let state = store.getState();
    return {
        ...store,
        getState() {
            const latest = store.getState();
            if (latest !== state && navigation.isFocused()) state = latest;
            return state;
        },
        subscribe(listener) {
            const stops = [
                store.subscribe(() => navigation.isFocused() && listener()),
                navigation.addListener("focus", listener)
            ];
            return () => stops.forEach((stop) => stop());
        }
    };
}

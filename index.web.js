// Fast Refresh needs this to be the first import.
import "@expo/metro-runtime";
// Installs the loader behind `import()`, which a saved language needs at once. With a
// name taken from it, this import would be lazy.
import "expo";

import Routes from "@/components/App/Routes";
import { openingRoute } from "@/hooks/useOpeningDay";
import { whenLoaded } from "@/runtime/store";
import { selectPlaceZone } from "@/state/selectors";

whenLoaded().then(({ store }) => {
    // Settled before the router starts, so that launch draws one screen and not two.
    if (location.pathname === "/") {
        history.replaceState(
            null,
            "",
            openingRoute(Date.now(), selectPlaceZone(store.getState()))
        );
    }
    // The router's own entry draws the first screen in slices, which only makes it later.
    require("expo").registerRootComponent(Routes);
});

import { Provider } from "react-redux";

import useIsReady from "@/hooks/useIsReady";
import { getStore } from "@/runtime/store";

import Navigator from "./Navigator";
import RoutedFrame from "./RoutedFrame";
import Toast from "./Toast";
import Upkeep from "./Upkeep";

const Root = () => {
    // The router corrects the address of a protected route only if the navigator comes
    // after its own first render.
    if (!useIsReady()) return null;
    return (
        <Provider store={getStore()}>
            <RoutedFrame>
                <Navigator />
                <Toast />
            </RoutedFrame>
            <Upkeep />
        </Provider>
    );
};

export default Root;

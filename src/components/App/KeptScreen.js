import { useNavigation } from "expo-router";
import { useState } from "react";
import { Provider, useStore } from "react-redux";

import { ScreenContext } from "@/hooks/useScreen";

import Detachable from "./Detachable";
import storeWhileFocused from "./storeWhileFocused";

/** A screen that keeps its state while another is in front, and costs nothing there. */
const KeptScreen = ({ children }) => {
    const navigation = useNavigation();
    const appStore = useStore();
    const [store] = useState(() => storeWhileFocused(appStore, navigation));
    return (
        <Provider store={store}>
            <ScreenContext value={navigation}>
                <Detachable>{children}</Detachable>
            </ScreenContext>
        </Provider>
    );
};

export default KeptScreen;

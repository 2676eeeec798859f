import * as SplashScreen from "expo-splash-screen";
import { Provider } from "react-redux";

import { getStore } from "@/runtime/store";

import Launch from "./Launch";

SplashScreen.preventAutoHideAsync();

const Root = () => (
    <Provider store={getStore()}>
        <Launch />
    </Provider>
);

export default Root;

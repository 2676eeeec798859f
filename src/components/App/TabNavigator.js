import { useNavigation } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";

import { selectOpeningDay } from "@/hooks/useOpeningDay";

import Backdrop from "./Backdrop";
import KeptScreen from "./KeptScreen";
import loadLaterScreens from "./loadLaterScreens";
import { screenOf, tabOf } from "./tabs";
import useIsSettled from "./useIsSettled";

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: "transparent" } };

// The tabs share one sky, which fades from each one's to the next.
const layOutTabs = ({ state, children }) => (
    <Backdrop route={state.routes[state.index]}>{children}</Backdrop>
);
const layOutScreen = ({ children }) => <KeptScreen>{children}</KeptScreen>;

// The frame draws it, so that it stays in reach under a stacked screen.
const noTabBar = () => null;

const TabNavigator = () => {
    const store = useStore();
    const stack = useNavigation();
    // The tab that the app's first address names, or else the day to open on.
    const [firstTab] = useState(() => {
        const { name, params, state } = stack.getState().routes.at(-1);
        const screen = screenOf(state?.routes[0].name ?? params?.screen ?? name);
        return tabOf(screen) ?? selectOpeningDay(store.getState(), Date.now());
    });
    // The other screens are prepared while the first is being read.
    const lazy = !useIsSettled();
    useEffect(() => {
        if (!lazy) loadLaterScreens();
    }, [lazy]);
    return (
        <Tabs
            initialRouteName={firstTab}
            backBehavior="initialRoute"
            screenOptions={{ ...OPTIONS, lazy }}
            layout={layOutTabs}
            screenLayout={layOutScreen}
            tabBar={noTabBar}
        />
    );
};

export default TabNavigator;

import { Stack } from "expo-router";

import useSetting from "@/hooks/useSetting";
import { colors } from "@/utils/theme";

import Backdrop from "./Backdrop";
import KeptScreen from "./KeptScreen";

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.night } };

// Each brings its own sky, so that it can slide over the tabs and be swiped back.
const layOutScreen = ({ route, children }) =>
    route.name === "(tabs)" ? (
        children
    ) : (
        <Backdrop route={route}>
            <KeptScreen>{children}</KeptScreen>
        </Backdrop>
    );

// A second tap on what opened a screen must not stack another.
const byName = (name) => name;

/** A route that is protected leads to the first one here that is not. */
const Navigator = () => {
    const [isOnboarded] = useSetting("onboarded");
    return (
        <Stack screenOptions={OPTIONS} screenLayout={layOutScreen}>
            <Stack.Protected guard={isOnboarded}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="day/[date]" dangerouslySingular={byName} />
                <Stack.Screen name="locations" dangerouslySingular={byName} />
                <Stack.Screen name="premium" dangerouslySingular={byName} />
                <Stack.Screen name="+not-found" />
            </Stack.Protected>
            <Stack.Screen name="onboarding" />
            {/* A redirect would draw an empty screen first, at every launch. */}
            <Stack.Protected guard={false}>
                <Stack.Screen name="index" />
            </Stack.Protected>
        </Stack>
    );
};

export default Navigator;

import { Redirect } from "expo-router";

import useSetting from "@/hooks/useSetting";

/** A route that leads to onboarding until that is done. */
export default function afterOnboarding(Screen) {
    const Route = () =>
        useSetting("onboarded")[0] ? <Screen /> : <Redirect href="/onboarding" />;
    return Route;
}

import { StatusBar } from "expo-status-bar";
import { useCallback, useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import useIsReady from "@/hooks/useIsReady";

import FirstLook from "./FirstLook";
import dayAtLaunch from "./dayAtLaunch";
import { TakeOverContext } from "./useTakeOver";

/**
 * The router, in `children`, takes a third of a launch to start. So a day that is in the
 * cache is drawn first, and stays until the router's own screen takes over.
 */
const Opening = ({ children }) => {
    const isReady = useIsReady();
    const day = useMemo(() => isReady && dayAtLaunch(), [isReady]);
    const [stage, setStage] = useState("looking");
    const startRouter = useCallback(() => setStage("starting"), []);
    const takeOver = useCallback(() => setStage("running"), []);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            {isReady && (!day || stage !== "looking") && (
                <TakeOverContext value={takeOver}>{children}</TakeOverContext>
            )}
            {day && stage !== "running" && (
                // The router's screen meets the same error, and tells the user.
                <ErrorBoundary fallback={null} onError={takeOver}>
                    <FirstLook day={day} onSeen={startRouter} />
                </ErrorBoundary>
            )}
        </SafeAreaProvider>
    );
};

export default Opening;

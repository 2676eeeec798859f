import { ExpoRoot } from "expo-router";

/** The router, on the files of `app/`. None of its code runs until this is drawn. */
const Routes = () => <ExpoRoot context={require.context("../../../app")} />;

export default Routes;

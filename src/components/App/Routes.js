import { ExpoRoot } from "expo-router";

const Routes = () => <ExpoRoot context={require.context("../../../app")} />;

export default Routes;
